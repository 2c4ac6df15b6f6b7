import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** A row that opens `url` in the in-app browser. */
export function WebPageRow({ title, subtitle, url }: { title: string; subtitle: string; url: string }) {
  const [hasFailed, setHasFailed] = useState(false);
  const errorMessage = hasFailed ? `Couldn't open a browser. The address is ${url}` : undefined;
  useAnnouncement(errorMessage);

  async function openPage(): Promise<void> {
    setHasFailed(false);
    try {
      await openBrowserAsync(url);
    } catch (error) {
      console.warn(`Opening "${url}" failed`, error);
      setHasFailed(true);
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      statusText={errorMessage}
      onPress={openPage}
    >
      {errorMessage && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </ListRow>
  );
}
