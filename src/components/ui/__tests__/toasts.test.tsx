import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { hideToastWithMessage, showToast, ToastHost } from '..';

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});

afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

test('announces the message to screen readers', () => {
  act(() => showToast({ message: 'Version saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Version saved'
  );
});

test('hides the toast after its timeout', () => {
  act(() => showToast({ message: 'Copied' }));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('restarts the timeout for a toast that replaces another', () => {
  act(() => showToast({ message: 'First' }));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('hides a toast with an action when its message is pressed', () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  act(() => showToast({ message: 'Song deleted', action }));

  fireEvent.press(screen.getByText('Song deleted'));

  expect(screen.queryByText('Song deleted')).toBeNull();
  expect(action.onPress).not.toHaveBeenCalled();
});

test('keeps a toast that replaced the one being hidden', () => {
  act(() => showToast({ message: 'First' }));
  act(() => showToast({ message: 'Second' }));

  act(() => hideToastWithMessage('First'));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('runs the action once and hides the toast', () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'Song deleted', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Song deleted')).toBeNull();
});
