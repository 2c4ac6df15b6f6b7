import { calculateScrollOffset } from './scroll-offset';

const VIEWPORT = { top: 0, height: 200 };

function createRow(top: number) {
  return { top, height: 60 };
}

test('keeps the offset when the targets are visible', () => {
  expect(calculateScrollOffset(VIEWPORT, [createRow(20), createRow(100)], 8)).toBe(0);
});

test('scrolls just far enough to show both targets', () => {
  expect(calculateScrollOffset(VIEWPORT, [createRow(300), createRow(230)], 8)).toBe(168);
});

test('shows the last target when both do not fit', () => {
  expect(calculateScrollOffset(VIEWPORT, [createRow(400), createRow(150)], 8)).toBe(142);
});

test('shows the top of a target that is taller than the viewport', () => {
  expect(calculateScrollOffset(VIEWPORT, [{ top: 300, height: 500 }], 8)).toBe(292);
});

test('keeps the offset inside a target that is taller than the viewport', () => {
  expect(calculateScrollOffset({ top: 550, height: 200 }, [{ top: 300, height: 500 }], 8)).toBe(550);
});
