import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

import type { ShareScreenState } from '../hooks/use-share-screen';
import { LinkSection } from './link-section';
import { NameField } from './name-field';
import { ShareCard } from './share-card';

export function ShareView(state: ShareScreenState) {
  const { cardRef, profile, link, status, errorMessage, canShareLink, canShareImageWithLink, runAction } = state;
  const busyAction = status.kind === 'busy' ? status.action : undefined;
  const hasLinkButton = canShareLink && !canShareImageWithLink;
  const footer = (
    <>
      {errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <View className="flex-row flex-wrap gap-2">
        {hasLinkButton && (
          <Button
            label="Share link"
            variant="secondary"
            isLoading={busyAction === 'shareLink'}
            onPress={() => runAction('shareLink')}
            className="grow"
          />
        )}
        <Button
          label="Share card"
          icon="share-outline"
          isLoading={busyAction === 'share'}
          onPress={() => runAction('share')}
          className="grow"
        />
      </View>
    </>
  );
  return (
    <DetailPage title="Share your progress" footer={footer}>
      <NameField name={state.displayName} onChange={state.changeName} />
      <ShareCard cardRef={cardRef} profile={profile} link={canShareImageWithLink ? undefined : link} />
      <LinkSection {...state} />
    </DetailPage>
  );
}
