import { SharedRef } from 'expo';
import type { CameraView, PictureRef } from 'expo-camera';

/** Captures a frame into memory, passes it to `processFrame` and then releases it. */
export type FrameReader = <Result>(
  processFrame: (frame: PictureRef) => Promise<Result>,
) => Promise<Result>;

/**
 * iOS rejects a capture while another is pending, so captures are queued. `processFrame` runs
 * outside the queue, so the shutter never waits for a lighting measurement.
 */
export function createFrameReader(camera: Pick<CameraView, 'takePictureAsync'>): FrameReader {
  let previousCapture: Promise<unknown> = Promise.resolve();

  return async (processFrame) => {
    // With `skipProcessing` or `exif`, Android would write a file or skip the rotation.
    const capture = previousCapture.then(() =>
      camera.takePictureAsync({ pictureRef: true, shutterSound: false }),
    );
    previousCapture = capture.catch(() => undefined);
    const frame = await capture;
    try {
      return await processFrame(frame);
    } finally {
      // Garbage collection is too infrequent for a full-size bitmap every two seconds. Despite its
      // type, `takePictureAsync` yields no native reference once the view has unmounted.
      if (frame instanceof SharedRef) frame.release();
    }
  };
}
