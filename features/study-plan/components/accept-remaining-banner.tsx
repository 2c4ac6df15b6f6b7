import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/text/format';

/** Offers to mark the rest of a level as known, and asks first. */
export function AcceptRemainingBanner({ wordCount, onAccept }: { wordCount: number; onAccept: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const close = () => setIsConfirming(false);
  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-done"
        message="Know the rest of this level too?"
        action={{ label: 'Mark all', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <Sheet title={`Mark ${formatCount(wordCount, 'word')} as known?`} onClose={close}>
          <Text color="textMuted">
            {
              "They skip their lessons, and this can't be undone. Each still comes up in a review, so you will catch any that you don't know."
            }
          </Text>
          <Button label="Mark as known" onPress={onAccept} />
          <Button label="Keep checking" variant="secondary" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
