import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { setFontScale } from '@test/fontScale';
import { maxFontScales, textStyles } from '@/theme';
import { CompactArea } from './CompactArea';
import { Text } from './Text';

function renderAtFontScale(fontScale: number, element) {
  setFontScale(fontScale);
  render(element);
  return screen.getByText('Sérum');
}

it('leaves the scaling to the system up to the limit of its variant', () => {
  const text = renderAtFontScale(1.5, <Text>Sérum</Text>);

  expect(text).toHaveProp('allowFontScaling', true);
  expect(text).toHaveStyle({ fontSize: 16, lineHeight: 24 });
});

it('scales the font size and the line height to the limit of its variant', () => {
  const text = renderAtFontScale(3, <Text>Sérum</Text>);

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 28, lineHeight: 42 });
});

it('lowers the limit inside a CompactArea', () => {
  const text = renderAtFontScale(
    2,
    <CompactArea>
      <Text variant="lead">Sérum</Text>
    </CompactArea>,
  );

  expect(text).toHaveStyle({ fontSize: 26 });
});

it('keeps a lower maxFontSizeMultiplier inside a CompactArea', () => {
  const text = renderAtFontScale(
    2,
    <CompactArea>
      <Text maxFontSizeMultiplier={1}>Sérum</Text>
    </CompactArea>,
  );

  expect(text).toHaveStyle({ fontSize: 16 });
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
