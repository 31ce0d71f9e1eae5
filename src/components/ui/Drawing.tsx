import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface DrawingProps {
  viewBox: { x: number; y: number; width: number; height: number };
  /** The height follows from `viewBox`. */
  width: number;
  /** Omit it where the drawing is decoration. */
  accessibilityLabel?: string;
  children: ReactNode;
}

/** An SVG canvas that a screen reader takes as one image, or skips. */
export function Drawing({ viewBox, width, accessibilityLabel, children }: DrawingProps) {
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps}>
      <Svg
        width={width}
        height={(width * viewBox.height) / viewBox.width}
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
