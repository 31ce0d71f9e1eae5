import { expect, it, jest } from '@jest/globals';
import { renderScreen } from '@test/renderScreen';
import { screen, within } from '@testing-library/react-native';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'am', label: 'Manhã' },
  { value: 'pm', label: 'Noite' },
];

it('shows VoiceOver a tab bar of buttons, with the current one selected', () => {
  renderScreen(() => <SegmentedControl options={OPTIONS} value="pm" onChange={jest.fn()} />);

  const tabBar = screen.UNSAFE_getAllByProps({ accessibilityRole: 'tabbar' })[0];

  expect(within(tabBar).getAllByRole('button')).toHaveLength(2);
  expect(within(tabBar).getByRole('button', { selected: true })).toHaveTextContent('Noite');
});
