import { format, parseISO } from 'date-fns';
import { union } from 'es-toolkit';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatLevel } from '@/domain/content/level';
import { DAILY_GOALS_XP } from '@/domain/learner/settings';
import { setMinuteOfDay } from '@/domain/reminder/build-reminders';

import type { SettingsScreenState } from '../hooks/use-settings-screen';
import { ChoiceRow } from './choice-row';

const GOAL_OPTIONS = DAILY_GOALS_XP.map((value) => ({ value, label: `${value} XP` }));
const NEW_WORD_COUNTS = [0, 5, 10, 20];

export function StudySettings({ settings, now, changeSettings, ...actions }: SettingsScreenState) {
  const { currentLevel, dailyGoalXp, newWordsPerDay, studyPlan, reminderMinuteOfDay } = settings;
  // A study plan can set a count that is not among the usual ones.
  const newWordOptions = union(NEW_WORD_COUNTS, [newWordsPerDay])
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: String(value) }));
  return (
    <ListCard label="Study">
      <ListRow title="Level" value={formatLevel(currentLevel)} onPress={() => actions.setIsLevelSheetOpen(true)} />
      <ListRow title="Placement test" value="3 min" onPress={actions.openPlacement} />
      <ListRow
        title="Study plan"
        value={studyPlan ? `Exam on ${format(parseISO(studyPlan.examDate), 'd MMM yyyy')}` : 'No exam date'}
        onPress={actions.openStudyPlan}
      />
      <ListRow
        title="Daily reminder"
        value={reminderMinuteOfDay === null ? 'Off' : format(setMinuteOfDay(now, reminderMinuteOfDay), 'p')}
        onPress={actions.openReminder}
      />
      <ChoiceRow
        label="Daily goal"
        hint="A correct answer earns 10 XP. Meet the goal to keep your streak."
        options={GOAL_OPTIONS}
        value={dailyGoalXp}
        onChange={(value) => changeSettings({ dailyGoalXp: value })}
      />
      <ChoiceRow
        label="New words per day"
        hint={studyPlan ? 'Your study plan sets this pace. Fewer words can put you behind it.' : undefined}
        options={newWordOptions}
        value={newWordsPerDay}
        onChange={(value) => changeSettings({ newWordsPerDay: value })}
      />
    </ListCard>
  );
}
