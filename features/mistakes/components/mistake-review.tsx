import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { AnsweredExercise } from '@/components/exercise/answered-exercise';
import { DetailPage } from '@/components/layout/detail-page';
import { useScreenBackHandler } from '@/components/layout/use-screen-back-handler';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { MistakeGroup } from '@/domain/mistakes/group-mistakes';

type MistakeReviewProps = { group: MistakeGroup; onRetry: (exerciseIds: string[]) => void; onClose: () => void };

/** The mistakes of one question type, one a page. */
export function MistakeReview({ group: { title, mistakes }, onRetry, onClose }: MistakeReviewProps) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  useScreenBackHandler(onClose);
  const index = Math.min(requestedIndex, mistakes.length - 1);
  const mistake = mistakes[index];
  if (!mistake) {
    return null;
  }

  const renderPagingButton = (step: number, icon: 'chevron-back' | 'chevron-forward', label: string) =>
    mistakes.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        color="text"
        className="bg-surface-muted"
        onPress={() => setRequestedIndex((index + step + mistakes.length) % mistakes.length)}
      />
    );
  const footer = (
    <View className="flex-row items-center gap-3">
      {renderPagingButton(-1, 'chevron-back', 'Previous mistake')}
      <Button label="Retry this item" className="flex-1" onPress={() => onRetry([mistake.exercise.id])} />
      {renderPagingButton(1, 'chevron-forward', 'Next mistake')}
    </View>
  );
  return (
    <DetailPage key={mistake.exercise.id} title={title} onBack={onClose} footer={footer}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyBold">{`${index + 1} of ${mistakes.length}`}</Text>
        <Badge tone="danger" icon="close" label={`Missed on ${format(parseISO(mistake.date), 'd MMM')}`} />
      </View>
      {mistake.isCorrected && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message="You corrected this on the same day. Get it right on a later day to clear it."
        />
      )}
      <AnsweredExercise
        exercise={mistake.exercise}
        response={mistake.response}
        gradedAttemptId={mistake.gradedAttemptId}
      />
    </DetailPage>
  );
}
