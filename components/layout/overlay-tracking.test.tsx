import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { OverlayTracker, useDeferredPresentation, useTrackedOverlay } from './overlay-tracking';

function Overlay() {
  useTrackedOverlay();
  return null;
}

function Flow({ isOpen }: { isOpen: boolean }) {
  return <Text>{useDeferredPresentation(isOpen) ? 'presented' : 'dismissed'}</Text>;
}

function Scene({ isOpen, hasOverlay }: { isOpen: boolean; hasOverlay: boolean }) {
  return (
    <OverlayTracker>
      {hasOverlay && <Overlay />}
      <Flow isOpen={isOpen} />
    </OverlayTracker>
  );
}

beforeEach(() => jest.useFakeTimers());

test('dismisses a flow without an overlay at once', () => {
  render(<Scene isOpen hasOverlay={false} />);

  screen.rerender(<Scene isOpen={false} hasOverlay={false} />);

  expect(screen.getByText('dismissed')).toBeOnTheScreen();
});

test('on iOS, dismisses a flow only after the overlay that closes in the same render', () => {
  render(<Scene isOpen hasOverlay />);

  screen.rerender(<Scene isOpen={false} hasOverlay={false} />);
  expect(screen.getByText(Platform.OS === 'ios' ? 'presented' : 'dismissed')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(450));
  expect(screen.getByText('dismissed')).toBeOnTheScreen();
});

test('on iOS, presents a flow only after an open overlay has closed', () => {
  render(<Scene isOpen={false} hasOverlay />);

  screen.rerender(<Scene isOpen hasOverlay />);
  expect(screen.getByText(Platform.OS === 'ios' ? 'dismissed' : 'presented')).toBeOnTheScreen();

  screen.rerender(<Scene isOpen hasOverlay={false} />);
  act(() => jest.advanceTimersByTime(450));
  expect(screen.getByText('presented')).toBeOnTheScreen();
});

test("on iOS, presents the next learner's flow only after the previous learner's has closed", () => {
  const renderFlow = (learnerKey: string) => (
    <OverlayTracker>
      <Flow key={learnerKey} isOpen />
    </OverlayTracker>
  );
  render(renderFlow('guest'));

  screen.rerender(renderFlow('account'));
  expect(screen.getByText(Platform.OS === 'ios' ? 'dismissed' : 'presented')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(450));
  expect(screen.getByText('presented')).toBeOnTheScreen();
});
