import { describe, expect, it, jest } from '@jest/globals';
import { SharedRef } from 'expo';
import type { PictureRef } from 'expo-camera';
import { createFrameReader } from './frameReader';

const createFrame = () =>
  Object.assign(new SharedRef(), { release: jest.fn() }) as unknown as PictureRef;

/** Rejects a capture that overlaps another, as iOS does. */
function createCamera(frame = createFrame()) {
  let isCapturing = false;
  const takePictureAsync = jest.fn(async () => {
    if (isCapturing) throw new Error('Camera is not ready.');
    isCapturing = true;
    await Promise.resolve();
    isCapturing = false;
    return frame;
  });
  return { takePictureAsync, readFrame: createFrameReader({ takePictureAsync } as never) };
}

describe('createFrameReader', () => {
  it('captures silently into memory', async () => {
    const { takePictureAsync, readFrame } = createCamera();

    await readFrame(async () => undefined);

    expect(takePictureAsync.mock.calls).toEqual([[{ pictureRef: true, shutterSound: false }]]);
  });

  it('never overlaps two captures', async () => {
    const { readFrame } = createCamera();

    const results = await Promise.all([
      readFrame(async () => 'sample'),
      readFrame(async () => 'photo'),
    ]);

    expect(results).toEqual(['sample', 'photo']);
  });

  it('captures while an earlier frame is still being processed', async () => {
    const { readFrame } = createCamera();
    void readFrame(() => new Promise(() => undefined));

    expect(await readFrame(async () => 'photo')).toBe('photo');
  });

  it('captures after a failed capture', async () => {
    const { takePictureAsync, readFrame } = createCamera();
    takePictureAsync.mockRejectedValueOnce(new Error('Capture failed.'));
    await expect(readFrame(async () => 'sample')).rejects.toThrow();

    expect(await readFrame(async () => 'photo')).toBe('photo');
  });

  it('releases the frame when processing fails', async () => {
    const frame = createFrame();

    await expect(
      createCamera(frame).readFrame(() => Promise.reject(new Error())),
    ).rejects.toThrow();

    expect(frame.release).toHaveBeenCalledTimes(1);
  });
});
