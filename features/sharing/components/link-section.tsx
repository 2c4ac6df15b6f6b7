import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import type { ShareScreenState } from '../hooks/use-share-screen';

export function LinkSection({ link, isSignedIn, canShareLink, status, runAction, openSignIn }: ShareScreenState) {
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isSignedIn) {
    return (
      <Banner
        tone="primary"
        icon="link"
        message="With an account, you also get a link where friends can follow your streak."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    );
  }
  if (!canShareLink) {
    return (
      <Banner icon="cloud-offline-outline" message="You're offline. You can share the image now, and a link later." />
    );
  }
  return (
    <Card label="Profile link">
      {link && (
        <Text selectable variant="captionBold" color="primary">
          {link}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {link
          ? 'Anyone with the link sees your name, level, streak and XP, and nothing else.'
          : 'Sharing creates a link that shows your name, level, streak and XP. You can turn it off at any time.'}
      </Text>
      {link ? (
        <Button
          label="Turn off link"
          variant="danger"
          isLoading={status.kind === 'busy' && status.action === 'revokeLink'}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button label="Share image only" variant="secondary" onPress={() => runAction('shareImage')} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Turn off your link?"
          message="It stops working for everyone you sent it to. Sharing again creates a new link."
          confirmLabel="Turn off link"
          onConfirm={() => {
            setIsConfirming(false);
            void runAction('revokeLink');
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
