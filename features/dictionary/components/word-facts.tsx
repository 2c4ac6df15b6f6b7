import { useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import type { Word } from '@/domain/content/word';
import type { ReviewState } from '@/domain/dictionary/review-state';
import { hasStrokeData } from '@/services/bundled-strokes';

import { StrokeOrderModal } from './stroke-order-modal';

const STAGE_BADGES: Record<ReviewState['stage'], { label: string; tone: Tone }> = {
  unseen: { label: 'Not studied', tone: 'neutral' },
  added: { label: 'In your reviews', tone: 'primary' },
  learning: { label: 'Learning', tone: 'reward' },
  mastered: { label: 'Mastered', tone: 'success' },
};

export function WordFacts({ word, reviewState }: { word: Word; reviewState: ReviewState }) {
  const [isStrokeOrderOpen, setIsStrokeOrderOpen] = useState(false);
  const { hanzi, traditional, variant } = word;
  const characters = [...new Set(hanzi)].filter(hasStrokeData);
  return (
    <>
      <ListCard>
        {characters.length > 0 && (
          <ListRow
            title="Stroke order"
            subtitle={`Watch and trace ${characters.join(' ')}`}
            onPress={() => setIsStrokeOrderOpen(true)}
          />
        )}
        {traditional === hanzi ? (
          <ListRow title="Traditional" value="Written the same" />
        ) : (
          <ListRow title="Traditional" trailing={<Text variant="chinese">{traditional}</Text>} />
        )}
        {variant && (
          <ListRow
            title={variant.hanzi === hanzi ? 'Also read' : 'Short form'}
            value={variant.hanzi === hanzi ? variant.pinyin : `${variant.hanzi} ${variant.pinyin}`}
          />
        )}
        <ListRow
          title="Your progress"
          subtitle={reviewState.description}
          trailing={<Badge {...STAGE_BADGES[reviewState.stage]} />}
        />
      </ListCard>
      {isStrokeOrderOpen && <StrokeOrderModal characters={characters} onClose={() => setIsStrokeOrderOpen(false)} />}
    </>
  );
}
