import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { SharedRef } from 'expo';
import type { PictureRef } from 'expo-camera';
import { AppState } from 'react-native';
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
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  it('captures silently into memory', async () => {
    const { takePictureAsync, readFrame } = createCamera();

    await readFrame(async () => undefined);

    expect(takePictureAsync.mock.calls).toEqual([[{ pictureRef: true, shutterSound: false }]]);
  });

  it('shares a pending capture', async () => {
    const { takePictureAsync, readFrame } = createCamera();

    await Promise.all([readFrame(async () => 'sample'), readFrame(async () => 'photo')]);

    expect(takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps a shared frame until its last reader finishes', async () => {
    const frame = createFrame();
    const { readFrame } = createCamera(frame);
    const sample = readFrame(async () => 'sample');
    void readFrame(() => new Promise(() => undefined));

    await sample;

    expect(frame.release).not.toHaveBeenCalled();
  });

  it('takes a new frame once the earlier capture has finished', async () => {
    const { takePictureAsync, readFrame } = createCamera();

    await readFrame(() => readFrame(async () => 'photo'));

    expect(takePictureAsync).toHaveBeenCalledTimes(2);
  });

  it('captures nothing while the app is inactive', async () => {
    const { takePictureAsync, readFrame } = createCamera();
    AppState.currentState = 'inactive';

    await expect(readFrame(async () => 'sample')).rejects.toThrow();

    expect(takePictureAsync).not.toHaveBeenCalled();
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
