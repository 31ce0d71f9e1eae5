import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharing } from '@/adapters/fileSharing';

/** Android hands the receiving app a URI, which it can still be reading when the sheet closes. */
const ANDROID_REMOVAL_DELAY_MS = 60_000;

const IOS_TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/calendar': 'com.apple.ical.ics',
};

const getSharedDirectory = () => new Directory(Paths.cache, 'SharedFiles');

let removalTimer: ReturnType<typeof setTimeout> | undefined;

function removeSharedFiles(): void {
  clearTimeout(removalTimer);
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const deviceFileSharing: FileSharing = {
  async shareFile(fileName, content, mimeType) {
    removeSharedFiles();
    const directory = getSharedDirectory();
    directory.create();
    try {
      const file = new File(directory, fileName);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
    } finally {
      if (Platform.OS === 'android') {
        removalTimer = setTimeout(removeSharedFiles, ANDROID_REMOVAL_DELAY_MS);
      } else {
        removeSharedFiles();
      }
    }
  },
  removeSharedFiles,
};
