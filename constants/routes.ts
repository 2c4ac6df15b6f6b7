import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';

/** Screens that open on top of any tab, inside that tab. */
export type DetailRouteParams = {
  UnitPath: { passedCheckpointId?: string } | undefined;
  Unit: { unitId: string };
  Word: { wordId: string };
  Grammar: { grammarId: string };
  PracticeSection: { level: ExamLevel; section: ExamSection };
  MockReport: { resultId: string };
  MockHistory: undefined;
  WritingHistory: undefined;
  WritingDetail: { attemptId: string };
  Mistakes: undefined;
  StudyPlan: undefined;
  KnownWords: undefined;
  Readiness: undefined;
  Reminder: undefined;
  Primer: undefined;
  Milestones: undefined;
  DailyActivity: undefined;
  Share: undefined;
  Account: undefined;
  About: undefined;
};

export type NestedRouteParams = DetailRouteParams & { Root: undefined };

export type TabRouteParams = Record<
  'Home' | 'Practice' | 'Dictionary' | 'Progress' | 'Settings',
  NavigatorScreenParams<NestedRouteParams> | undefined
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabRouteParams, DetailRouteParams {}
  }
}
