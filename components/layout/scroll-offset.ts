export type VerticalRange = { top: number; height: number };

/**
 * Returns the offset nearest to `viewport.top` that shows each of `targets` with `margin` around it. Where they do
 * not fit together the last one wins, and a target taller than the viewport is shown from its top.
 */
export function calculateScrollOffset(viewport: VerticalRange, targets: VerticalRange[], margin: number): number {
  let offset = viewport.top;
  for (const { top, height } of targets) {
    offset = Math.min(top - margin, Math.max(offset, top + height + margin - viewport.height));
  }
  return Math.max(0, offset);
}
