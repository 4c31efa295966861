import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the button is on screen and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  // Finds and presses in one tick: a press on an element that has since unmounted is ignored.
  await waitFor(() =>
    fireEvent.press(screen.getByRole('button', { name, disabled: false }))
  );
}
