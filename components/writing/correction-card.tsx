import { usePalette } from '@/components/theme/theme';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TONES } from '@/constants/theme';
import type { CorrectionSegment } from '@/domain/writing/correction';

/** Added and removed text differ by their line as well as their color. */
const CHANGE_STYLES = {
  added: { ...TONES.success, line: 'underline', verb: 'Add' },
  removed: { ...TONES.danger, line: 'line-through', verb: 'Remove' },
} as const;

export function CorrectionCard({ segments, corrected }: { segments: CorrectionSegment[]; corrected: string }) {
  const palette = usePalette();
  const spokenChanges = segments.flatMap(({ kind, text }) =>
    kind === 'kept' ? [] : `${CHANGE_STYLES[kind].verb} ${text}.`,
  );
  return (
    <Card label="Corrected version">
      <Text variant="chinese" aria-label={[corrected, ...spokenChanges].join(' ')}>
        {segments.map(({ kind, text }, index) => {
          if (kind === 'kept') {
            return text;
          }
          const { foreground, background, line } = CHANGE_STYLES[kind];
          return (
            <Text
              key={index}
              variant="chinese"
              color={foreground}
              style={{ backgroundColor: palette[background], textDecorationLine: line }}
            >
              {text}
            </Text>
          );
        })}
      </Text>
    </Card>
  );
}
