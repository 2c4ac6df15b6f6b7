import { union } from 'es-toolkit';

import type { Edits, Learner } from './learner';
import { settingsSchema, type Settings } from './settings';
import { addToTodayStat } from './today-stat';

export function changeSettings(learner: Learner, changedSettings: Partial<Settings>, now: Date): Edits {
  const changedNames = settingsSchema.keyof().options.filter((name) => name in changedSettings);
  const documents = {
    settings: { ...learner.settings, ...changedSettings },
    unsentSettingNames: union(learner.unsentSettingNames, changedNames),
  };
  if (changedSettings.dailyGoalXp === undefined) {
    return { documents };
  }
  const goalXp = Math.min(learner.settings.dailyGoalXp, changedSettings.dailyGoalXp);
  return { documents, dailyStats: [addToTodayStat(learner, { goalXp }, now)] };
}
