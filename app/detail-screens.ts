import type { ComponentType } from 'react';

import type { DetailRouteParams } from '@/constants/routes';
import { AccountScreen } from '@/features/auth/screens/account-screen';
import { GrammarScreen } from '@/features/dictionary/screens/grammar-screen';
import { WordScreen } from '@/features/dictionary/screens/word-screen';
import { MistakesScreen } from '@/features/mistakes/screens/mistakes-screen';
import { MockHistoryScreen } from '@/features/mock-exam/screens/mock-history-screen';
import { MockReportScreen } from '@/features/mock-exam/screens/mock-report-screen';
import { PracticeSectionScreen } from '@/features/practice/screens/practice-section-screen';
import { PrimerScreen } from '@/features/primer/screens/primer-screen';
import { DailyActivityScreen } from '@/features/progress/screens/daily-activity-screen';
import { MilestonesScreen } from '@/features/progress/screens/milestones-screen';
import { ReminderScreen } from '@/features/reminder/screens/reminder-screen';
import { AboutScreen } from '@/features/settings/screens/about-screen';
import { ShareScreen } from '@/features/sharing/screens/share-screen';
import { KnownWordsScreen } from '@/features/study-plan/screens/known-words-screen';
import { ReadinessScreen } from '@/features/study-plan/screens/readiness-screen';
import { StudyPlanScreen } from '@/features/study-plan/screens/study-plan-screen';
import { UnitPathScreen } from '@/features/unit-path/screens/unit-path-screen';
import { UnitScreen } from '@/features/unit-path/screens/unit-screen';
import { WritingDetailScreen } from '@/features/writing/screens/writing-detail-screen';
import { WritingHistoryScreen } from '@/features/writing/screens/writing-history-screen';

/** A detail screen reads its parameters with `useRouteParams`. */
export const DETAIL_SCREENS: Record<keyof DetailRouteParams, ComponentType> = {
  UnitPath: UnitPathScreen,
  Unit: UnitScreen,
  Word: WordScreen,
  Grammar: GrammarScreen,
  PracticeSection: PracticeSectionScreen,
  MockReport: MockReportScreen,
  MockHistory: MockHistoryScreen,
  WritingHistory: WritingHistoryScreen,
  WritingDetail: WritingDetailScreen,
  Mistakes: MistakesScreen,
  StudyPlan: StudyPlanScreen,
  KnownWords: KnownWordsScreen,
  Readiness: ReadinessScreen,
  Reminder: ReminderScreen,
  Primer: PrimerScreen,
  Milestones: MilestonesScreen,
  DailyActivity: DailyActivityScreen,
  Share: ShareScreen,
  Account: AccountScreen,
  About: AboutScreen,
};
