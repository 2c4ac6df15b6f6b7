import { withTimeout } from 'es-toolkit';
import type { RefObject } from 'react';
import type Svg from 'react-native-svg';

const CAPTURE_TIMEOUT_MS = 5_000;

/** Resolves to the mounted card as a base64 PNG. The native module never calls back after some errors, hence the timeout. */
export async function captureCard(cardRef: RefObject<Svg | null>): Promise<string> {
  // A link that was just created takes one frame to render and another to reach the native view.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const pngBase64 = await withTimeout(
    () => new Promise<string | undefined>((resolve) => cardRef.current?.toDataURL(resolve)),
    CAPTURE_TIMEOUT_MS,
  );
  if (!pngBase64) {
    throw new Error('toDataURL returned no image');
  }
  return pngBase64;
}
