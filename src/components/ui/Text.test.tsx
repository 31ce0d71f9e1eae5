import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { maxFontScales, textStyles } from '@/theme';
import { CompactArea } from './CompactArea';
import { Text } from './Text';

function getMaxFontScale(text: string) {
  return screen.getByText(text).props.maxFontSizeMultiplier;
}

it('limits the font scale by variant', () => {
  render(<Text variant="caption">Sérum</Text>);

  expect(getMaxFontScale('Sérum')).toBe(2);
});

it('lowers the limit inside a CompactArea', () => {
  render(
    <CompactArea>
      <Text variant="caption">Sérum</Text>
    </CompactArea>,
  );

  expect(getMaxFontScale('Sérum')).toBe(1.3);
});

it('keeps a lower maxFontSizeMultiplier inside a CompactArea', () => {
  render(
    <CompactArea>
      <Text maxFontSizeMultiplier={1}>Sérum</Text>
    </CompactArea>,
  );

  expect(getMaxFontScale('Sérum')).toBe(1);
});

it.each([
  ['display', 'title'],
  ['title', 'section'],
  ['section', 'body'],
  ['body', 'small'],
  ['small', 'caption'],
])('keeps %s larger than %s at the highest font scale', (larger, smaller) => {
  const getMaxSize = (variant) => textStyles[variant].fontSize * maxFontScales[variant];

  expect(getMaxSize(larger)).toBeGreaterThan(getMaxSize(smaller));
});
