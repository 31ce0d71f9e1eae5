import { describe, expect, it } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { devicePhotoFiles } from './photoFiles';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00);

function createCacheFile(directoryName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'photo.jpg');
  file.write(JPEG_BYTES);
  return file;
}

describe('devicePhotoFiles', () => {
  it('reads the bytes of a file', async () => {
    const { uri } = createCacheFile('ImageManipulator');

    expect([...(await devicePhotoFiles.read(uri))]).toEqual([...JPEG_BYTES]);
  });

  it('deletes a file', () => {
    const file = createCacheFile('ImagePicker');

    devicePhotoFiles.delete(file.uri);

    expect(file.exists).toBe(false);
  });

  it('ignores a file that the system has already evicted', () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');

    expect(() => devicePhotoFiles.delete(uri)).not.toThrow();
  });

  it.each(['Camera', 'ImageManipulator', 'ImagePicker'])(
    'deletes a leftover file in %s',
    async (name) => {
      const file = createCacheFile(name);

      await devicePhotoFiles.deleteAll();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps other cache files', async () => {
    const file = createCacheFile('Fonts');

    await devicePhotoFiles.deleteAll();

    expect(file.exists).toBe(true);
  });
});
