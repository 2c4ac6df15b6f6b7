import type { ShareService } from '@/services/share/share-service';

/** Acts as Android's share sheet does: the card is downloaded, and the link is copied to the clipboard. */
export const browserShare: ShareService = {
  canShareImageWithLink: false,
  async shareImage(pngBase64) {
    const anchor = document.createElement('a');
    anchor.href = `data:image/png;base64,${pngBase64}`;
    anchor.download = 'dengke-progress.png';
    anchor.click();
  },
  shareText: (message) => navigator.clipboard.writeText(message),
};
