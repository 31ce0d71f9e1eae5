import { Path, Rect, Text } from 'react-native-svg';
import { fonts } from '@/theme';
import type { PackageDesign } from './packageDesign';

const MAX_SINGLE_LINE_LENGTH = 10;

/** The mean width of a character, in font sizes. SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTHS = { serif: 0.43, capitals: 0.8, serifCapitals: 0.56 };

const DROP = 'M0-6C2.5-2.5 4.2-.4 4.2 2a4.2 4.2 0 0 1-8.4 0C-4.2-.4-2.5-2.5 0-6Z';

/** Breaks a long name at the space nearest to its middle. */
function splitBrand(brand: string): string[] {
  if (brand.length <= MAX_SINGLE_LINE_LENGTH) return [brand];
  const getOffset = (index: number) => Math.abs(index - brand.length / 2);
  const [index] = [...brand.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((left, right) => getOffset(left) - getOffset(right));
  return index === undefined ? [brand] : [brand.slice(0, index), brand.slice(index + 1)];
}

function fitFontSize(text: string, width: number, characterWidth: number, maxSize: number) {
  return Math.min(maxSize, width / (Math.max(text.length, 1) * characterWidth));
}

export function PackageLabel({ brand, design }: { brand: string; design: PackageDesign }) {
  const { shape, colors, brandFont, symbol, detail } = design;
  const { top, bottom, width } = shape.label;
  const height = bottom - top;
  const textWidth = width - 4;

  const isCapitals = brandFont === fonts.semibold;
  const brandLines = splitBrand(isCapitals ? brand.toUpperCase() : brand);
  const maxBrandSize = (isCapitals ? 5.6 : 9) * (brandLines.length > 1 ? 0.72 : 1);
  const brandSize = Math.min(
    ...brandLines.map((line) =>
      fitFontSize(
        line,
        textWidth,
        CHARACTER_WIDTHS[isCapitals ? 'capitals' : 'serif'],
        maxBrandSize,
      ),
    ),
  );
  const brandY = top + height * 0.2 + brandSize * (0.85 - brandLines.length / 2);
  const symbolSize = fitFontSize(
    symbol ?? '',
    textWidth,
    CHARACTER_WIDTHS[/[a-z]/.test(symbol ?? '') ? 'serif' : 'serifCapitals'],
    height * 0.4,
  );
  const symbolY = top + height * 0.52;

  return (
    <>
      {colors.panel && (
        <Rect x={50 - width / 2} y={top} width={width} height={height} rx={2} fill={colors.panel} />
      )}
      {brandLines.map((line, index) => (
        <Text
          key={index}
          x={50}
          y={brandY + index * brandSize}
          textAnchor="middle"
          fontFamily={brandFont}
          fontSize={brandSize}
          letterSpacing={isCapitals ? brandSize * 0.08 : 0}
          fill={colors.text}
        >
          {line}
        </Text>
      ))}
      {symbol ? (
        <Text
          x={50}
          y={symbolY + symbolSize * 0.36}
          textAnchor="middle"
          fontFamily={fonts.serif}
          fontSize={symbolSize}
          fill={colors.symbol}
        >
          {symbol}
        </Text>
      ) : (
        <Path d={DROP} transform={`translate(50 ${symbolY})`} fill={colors.symbol} />
      )}
      <Text
        x={50}
        y={top + height * 0.9}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={4.2}
        fill={colors.text}
      >
        {detail}
      </Text>
    </>
  );
}
