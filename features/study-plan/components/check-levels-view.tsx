import { DetailPage } from '@/components/layout/detail-page';
import { Card, ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import { formatCount, formatNumber } from '@/domain/text/format';

import type { KnownWordsScreenState } from '../hooks/use-known-words-screen';

export function CheckLevelsView({ levels, currentLevel, lastCheck, startCheck }: KnownWordsScreenState) {
  return (
    <DetailPage title="Words you know">
      {lastCheck && lastCheck.knownCount + lastCheck.unknownCount > 0 ? (
        <Card label="Check saved">
          <StatRow
            stats={[
              { value: formatNumber(lastCheck.knownCount), label: 'marked as known' },
              {
                value: formatNumber(lastCheck.unknownCount),
                label: lastCheck.isGapLevel ? 'added to reviews' : 'left to learn',
              },
            ]}
          />
        </Card>
      ) : (
        <Text color="textMuted">
          {
            "Go through a level one unit at a time. Tap the words that you don't know, or skip the unit. Stop whenever you like."
          }
        </Text>
      )}
      <ListCard label="Choose a level">
        {levels.map(({ level, wordCount, cardCount }) => {
          const isFinished = cardCount === wordCount;
          return (
            <ListRow
              key={level}
              title={formatLevel(level)}
              subtitle={level === currentLevel ? 'Your level' : undefined}
              value={isFinished ? 'Nothing to check' : `${formatCount(wordCount - cardCount, 'word')} to check`}
              statusText={`${formatNumber(cardCount)} of ${formatCount(wordCount, 'word')} met`}
              trailing={isFinished ? <Icon name="checkmark-circle" size={18} color="success" /> : undefined}
              onPress={isFinished ? undefined : () => startCheck(level)}
            >
              <ProgressBar progress={cardCount / wordCount} label={`${formatLevel(level)} words met`} />
            </ListRow>
          );
        })}
      </ListCard>
      <Text variant="caption" color="textMuted">
        Known words skip their lesson and come back for a quick review, spread over the coming weeks. Gaps in a lower
        level join your reviews today.
      </Text>
    </DetailPage>
  );
}
