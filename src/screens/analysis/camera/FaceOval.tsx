import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { sizes } from '@/theme';

const OVAL_ASPECT_RATIO = 0.75;

// iOS crops the photo to the preview, so the oval leaves a margin on every side.
const MAX_HEIGHT_SHARE = 0.92;
const MAX_WIDTH_SHARE = 0.78;

/** The camera's width relative to the oval's, so that the photo holds the whole head. */
const CAMERA_WIDTH_RATIO = 1.25;

interface FaceOvalProps {
  ringColor: string;
  surroundColor: string;
  /** The camera, which fills its parent. */
  children: ReactNode;
}

/** Takes the free space of its parent, and shows its child through an oval. */
export function FaceOval({ ringColor, surroundColor, children }: FaceOvalProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const ry = Math.min(height * MAX_HEIGHT_SHARE, (width * MAX_WIDTH_SHARE) / OVAL_ASPECT_RATIO) / 2;
  const rx = ry * OVAL_ASPECT_RATIO;
  const oval = { cx: width / 2, cy: height / 2, rx, ry, fill: 'none', stroke: ringColor };
  const surround =
    `M0 0H${width}V${height}H0Z` +
    `M${oval.cx - rx} ${oval.cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
  // One point inside each edge, so that rounding cannot expose the preview beside the surround.
  const cameraSize = {
    width: Math.min(width - 2, 2 * rx * CAMERA_WIDTH_RATIO),
    height: Math.min(height - 2, 2 * ry * CAMERA_WIDTH_RATIO),
  };

  return (
    <View
      aria-hidden
      style={styles.stage}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View style={[styles.camera, ry > 0 && cameraSize]}>{children}</View>
      {ry > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path d={surround} fill={surroundColor} fillRule="evenodd" />
          <Ellipse {...oval} strokeWidth={10} opacity={0.2} />
          <Ellipse {...oval} strokeWidth={3} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    marginHorizontal: -sizes.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  camera: { position: 'absolute', width: '100%', height: '100%' },
});
