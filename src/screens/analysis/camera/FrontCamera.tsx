import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { createFrameReader, type FrameReader } from './frameReader';

/** The default is the sensor's full size. iOS has this preset; Android takes the next smaller one. */
const PICTURE_SIZE = '1920x1080';

interface FrontCameraProps {
  /** Receives the reader once the camera is ready, and `undefined` on unmount. Must be stable. */
  onReaderChange: (reader: { readFrame: FrameReader } | undefined) => void;
  onError: () => void;
}

/** Holds the camera while it is mounted. */
export function FrontCamera({ onReaderChange, onError }: FrontCameraProps) {
  const cameraRef = useRef<CameraView>(null);
  useEffect(() => () => onReaderChange(undefined), [onReaderChange]);

  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      // The preview is mirrored regardless. The photo must not be: the model derives left and right from it.
      mirror={false}
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      onCameraReady={() => {
        if (cameraRef.current) onReaderChange({ readFrame: createFrameReader(cameraRef.current) });
      }}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
