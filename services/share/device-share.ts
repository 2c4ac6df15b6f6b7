import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from './share-service';

// React Native's Share ignores `url` on Android.
const canShareImageWithLink = Platform.OS === 'ios';

export const deviceShare: ShareService = {
  canShareImageWithLink,
  async shareImage(pngBase64, message) {
    const file = new File(Paths.cache, 'dengke-progress.png');
    file.create({ overwrite: true });
    file.write(pngBase64, { encoding: 'base64' });
    await (canShareImageWithLink
      ? Share.share({ message, url: file.uri })
      : shareAsync(file.uri, { mimeType: 'image/png', dialogTitle: 'Share your progress' }));
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
