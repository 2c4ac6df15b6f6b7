import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { calculateStepProgress, formatUnitTitle, type PathStep } from '@/domain/unit-path/build-path';

import { describeLock, describeStep, getStartLabel } from '../describe-step';
import { StepMarker } from './step-marker';

const STATUS_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  available: { name: 'chevron-forward', color: 'textMuted' },
  locked: { name: 'lock-closed', color: 'textMuted' },
} as const;

type PathRowProps = {
  step: PathStep;
  previousStep: PathStep | undefined;
  isLast: boolean;
  isCurrent: boolean;
  isJustUnlocked: boolean;
  bestScore: number | undefined;
  onOpen: () => void;
  onStart: () => void;
};

export function PathRow(props: PathRowProps) {
  const { step, previousStep, isLast, isCurrent, isJustUnlocked, bestScore, onOpen, onStart } = props;
  const title = formatUnitTitle(step.unit);
  const subtitle = describeLock(step) ?? describeStep(step, bestScore);
  const pressableProps = {
    role: 'button',
    'aria-label': `${title}, ${step.status}, ${subtitle}`,
    onPress: onOpen,
  } as const;

  const rail = (
    <View className="items-center">
      <View className={`h-3.5 w-[3px] ${getLineClassName(previousStep)}`} />
      <StepMarker step={step} isCurrent={isCurrent} />
      <View className={`min-h-3.5 w-[3px] grow ${getLineClassName(isLast ? undefined : step)}`} />
    </View>
  );
  const summary = (
    <>
      <View className="flex-1 gap-0.5">
        {isJustUnlocked && (
          <Text variant="label" color="accent">
            Unlocked
          </Text>
        )}
        <Text variant="heading" color={step.status === 'locked' ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Icon {...STATUS_ICONS[step.status]} size={step.status === 'done' ? 22 : 18} />
    </>
  );

  if (!isCurrent) {
    return (
      <Pressable {...pressableProps} className="flex-row gap-3.5 active:opacity-60">
        {rail}
        <View className="flex-1 flex-row items-center gap-2 py-2">{summary}</View>
      </Pressable>
    );
  }
  return (
    <View className="flex-row gap-3.5">
      {rail}
      <Card className="my-1 flex-1">
        <Pressable {...pressableProps} className="min-h-11 flex-row items-center gap-2 active:opacity-60">
          {summary}
        </Pressable>
        {!step.unit.isCheckpoint && <ProgressBar progress={calculateStepProgress(step)} label="Unit progress" />}
        <Button label={getStartLabel(step)} onPress={onStart} className="mt-1" />
      </Card>
    </View>
  );
}

/** Returns the color of the line that leaves `step`. */
function getLineClassName(step: PathStep | undefined): string {
  if (!step) {
    return 'bg-transparent';
  }
  return step.status === 'done' ? 'bg-primary' : 'bg-border';
}
