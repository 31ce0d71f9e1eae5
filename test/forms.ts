import { fireEvent, screen } from '@testing-library/react-native';

/** Replaces a field's text at once, as a paste does. */
export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function findAndPressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function pressCheckbox() {
  fireEvent.press(screen.getByRole('checkbox'));
}
