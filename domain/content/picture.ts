import { z } from 'zod';

/** An icon that pictures use. `id` is its name and `body` its SVG elements in a 32 × 32 view box. */
export const iconSchema = z.object({ id: z.string(), body: z.string() });
export type Icon = z.infer<typeof iconSchema>;

export type PictureElement = { kind: 'icon'; name: string } | { kind: 'label'; text: string };

/** Parses a scene such as `red-apple*3 / =¥10` into rows of elements. */
export function parsePicture(picture: string): PictureElement[][] {
  return picture.split(' / ').map((row) => row.trim().split(/\s+/).flatMap(parseElement));
}

function parseElement(notation: string): PictureElement[] {
  if (notation.startsWith('=')) {
    return [{ kind: 'label', text: notation.slice(1) }];
  }
  const [name = '', repeatCount = '1'] = notation.split('*');
  return Array.from({ length: Number(repeatCount) }, () => ({ kind: 'icon', name }));
}
