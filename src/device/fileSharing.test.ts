import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareMock = jest.mocked(shareAsync);
const getSharedFile = () => new File(shareMock.mock.lastCall?.[0] ?? '');

beforeEach(() => {
  shareMock.mockReset();
});

describe('deviceFileSharing', () => {
  it('shares a JSON file with the given name and content', async () => {
    let sharedContent: string | undefined;
    shareMock.mockImplementation(async (uri) => {
      sharedContent = await new File(uri).text();
    });

    await deviceFileSharing.shareFile(
      'export.json',
      '{"city":"São Paulo, SP"}',
      'application/json',
    );

    expect(sharedContent).toBe('{"city":"São Paulo, SP"}');
    expect(shareMock).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/export\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('keeps the file after the sheet closes only on Android', async () => {
    await deviceFileSharing.shareFile('export.json', '{}', 'application/json');

    expect(getSharedFile().exists).toBe(Platform.OS === 'android');
  });

  it('has removed the file one minute after the sheet closes', async () => {
    await deviceFileSharing.shareFile('export.json', '{}', 'application/json');

    jest.advanceTimersByTime(60_000);

    expect(getSharedFile().exists).toBe(false);
  });

  it('removes the file when sharing fails', async () => {
    shareMock.mockRejectedValue(new Error('Failed to share the file.'));

    await expect(
      deviceFileSharing.shareFile('export.json', '{}', 'application/json'),
    ).rejects.toThrow();
    jest.advanceTimersByTime(60_000);

    expect(getSharedFile().exists).toBe(false);
  });

  it('removes the file of a share that never finished', () => {
    shareMock.mockReturnValue(new Promise(() => undefined));
    void deviceFileSharing.shareFile('export.json', '{}', 'application/json');

    deviceFileSharing.removeSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});
