import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is on screen and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
