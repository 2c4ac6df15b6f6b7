import { clamp } from 'es-toolkit';

export type VerticalRange = { top: number; height: number };

/**
 * Returns the offset nearest to `viewport.top` that shows each of `targets` with `margin` around it. Where they do
 * not fit together the last one wins, and a target taller than the viewport fills it.
 */
export function calculateScrollOffset(viewport: VerticalRange, targets: VerticalRange[], margin: number): number {
  let offset = viewport.top;
  for (const { top, height } of targets) {
    const alignedOffsets = [top - margin, top + height + margin - viewport.height];
    offset = clamp(offset, Math.min(...alignedOffsets), Math.max(...alignedOffsets));
  }
  return Math.max(0, offset);
}
