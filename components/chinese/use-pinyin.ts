import { getExamLevel, type Level } from '@/domain/content/level';
import { getBlueprint } from '@/domain/exam/blueprint';
import { useLearner } from '@/stores/hooks/use-learner';

export function useQuestionPinyin(level: Level): boolean {
  const pinyinDisplay = useLearner((learner) => learner.settings.pinyinDisplay);
  return pinyinDisplay === 'auto' ? getBlueprint(getExamLevel(level)).showsPinyin : pinyinDisplay === 'always';
}

export function useExamplePinyin(): boolean {
  return useLearner((learner) => learner.settings.pinyinDisplay !== 'never');
}
