export type ShareService = {
  /** True where one share sheet can carry both an image and a link. */
  canShareImageWithLink: boolean;
  /** Opens the system share sheet with a PNG, and with `message` where `canShareImageWithLink` holds. */
  shareImage: (pngBase64: string, message: string) => Promise<void>;
  shareText: (message: string) => Promise<void>;
};
