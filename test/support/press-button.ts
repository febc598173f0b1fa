import { screen, userEvent, within } from '@testing-library/react-native';

/** Waits for the button and presses it. `overlay` excludes a button of the same name behind it. */
export async function pressButton(name: string | RegExp, overlay?: 'sheet' | 'dialog') {
  const container = overlay ? within(await screen.findByTestId(overlay)) : screen;
  await userEvent.press(await container.findByRole('button', { name }));
}
