import { SharedRef } from 'expo';
import type { CameraView, PictureRef } from 'expo-camera';
import { AppState } from 'react-native';

/** Captures a frame into memory, passes it to `processFrame` and then releases it. */
export type FrameReader = <Result>(
  processFrame: (frame: PictureRef) => Promise<Result>,
) => Promise<Result>;

interface Capture {
  frame: Promise<PictureRef>;
  readerCount: number;
}

/**
 * iOS rejects a capture while another is pending, so a call shares the pending capture. The shutter
 * therefore never waits for a lighting sample: it takes that sample's frame.
 */
export function createFrameReader(camera: Pick<CameraView, 'takePictureAsync'>): FrameReader {
  let pendingCapture: Capture | undefined;

  const startCapture = (): Capture => {
    // iOS raises a native exception for a capture on an interrupted session.
    if (AppState.currentState === 'inactive' || AppState.currentState === 'background') {
      throw new Error(`Cannot capture while the app state is ${AppState.currentState}.`);
    }
    // With `skipProcessing` or `exif`, Android would write a file or skip the rotation.
    const frame = camera
      .takePictureAsync({ pictureRef: true, shutterSound: false })
      .finally(() => (pendingCapture = undefined));
    return { frame, readerCount: 0 };
  };

  return async (processFrame) => {
    const capture = (pendingCapture ??= startCapture());
    capture.readerCount += 1;
    const frame = await capture.frame;
    try {
      return await processFrame(frame);
    } finally {
      capture.readerCount -= 1;
      // Garbage collection is too infrequent for a bitmap every two seconds. Despite its type,
      // `takePictureAsync` yields no native reference once the view has unmounted.
      if (capture.readerCount === 0 && frame instanceof SharedRef) frame.release();
    }
  };
}
