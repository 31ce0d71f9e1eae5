import { act, fireEvent, screen } from '@testing-library/react-native';

/** Replaces a field's text at once, as a paste does. */
export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function findAndPressControl(
  role: 'button' | 'checkbox' | 'radio',
  name: string | RegExp,
) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function findAndPressButton(name: string | RegExp) {
  return findAndPressControl('button', name);
}

export function pressCheckbox() {
  fireEvent.press(screen.getByRole('checkbox'));
}
