import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { registerOpenSheet } from '@/store/openSheets';
import { showToast } from '@/store/toast';

function openSheet() {
  let closeSheet = () => {};
  act(() => void (closeSheet = registerOpenSheet()));
  return () => act(closeSheet);
}

it('is dismissed when a sheet opens', () => {
  renderScreen(() => null);
  act(() => showToast('Salvo.'));

  openSheet()();

  expect(screen.queryByText('Salvo.')).toBeNull();
});

it('waits for an open sheet to close', () => {
  renderScreen(() => null);
  const closeSheet = openSheet();

  act(() => showToast('Salvo.'));
  expect(screen.queryByText('Salvo.')).toBeNull();
  closeSheet();

  expect(screen.getByText('Salvo.')).toBeTruthy();
});
