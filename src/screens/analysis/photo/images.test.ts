import { describe, expect, it, jest } from '@jest/globals';
import { createFakePhotoFiles } from '@test/adapters/photoFiles';
import type { ImageRef } from 'expo-image-manipulator';
import { encodeJpeg, getResizeSteps } from './images';

describe('getResizeSteps', () => {
  it('halves a large photo down to a longest side of 1024', () => {
    expect(getResizeSteps({ width: 3024, height: 4032 })).toEqual([
      { width: 1536, height: 2048 },
      { width: 768, height: 1024 },
    ]);
  });

  it('limits the width of a landscape photo', () => {
    expect(getResizeSteps({ width: 1920, height: 1080 })).toEqual([{ width: 1024, height: 576 }]);
  });

  it('never enlarges a photo', () => {
    expect(getResizeSteps({ width: 768, height: 1024 })).toEqual([]);
  });

  it('keeps at least one pixel of a very narrow image', () => {
    expect(getResizeSteps({ width: 1, height: 5000 }).at(-1)).toEqual({ width: 1, height: 1024 });
  });
});

describe('encodeJpeg', () => {
  it('deletes the file when reading it fails', async () => {
    const files = new Map([['file:///photo.jpg', Uint8Array.of(1)]]);
    const photoFiles = createFakePhotoFiles(files);
    jest.spyOn(photoFiles, 'read').mockRejectedValue(new Error('Read failed.'));
    const image = { saveAsync: async () => ({ uri: 'file:///photo.jpg' }) } as ImageRef;

    await expect(encodeJpeg(image, photoFiles)).rejects.toThrow('Read failed.');

    expect(files.size).toBe(0);
  });
});
