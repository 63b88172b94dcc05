import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileTransfer } from './fileTransfer';

// jest-expo runs expo-file-system against the in-memory file system that the library ships.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_TEXT = '\uFEFFparent,name\r\nA,Zoë\r\n';

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

/** Makes the system picker return a file with `content`. Returns the file's URI. */
function stubPickedFile(content) {
  const file = new File(Paths.document, 'sleep.csv');
  file.create({ overwrite: true });
  file.writeSync(content);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
  return file.uri;
}

beforeEach(() => {
  shareAsync.mockReset().mockResolvedValue();
});

afterEach(() => {
  jest.restoreAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('shareCsvFile', () => {
  test('shares a CSV file with the given name', async () => {
    await fileTransfer.shareCsvFile('sleep.csv', CSV_TEXT);
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/sleep\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  test('leaves the UTF-8 bytes readable after the share sheet closes', async () => {
    await fileTransfer.shareCsvFile('sleep.csv', CSV_TEXT);
    expect(Buffer.from(await getSharedFile().bytes())).toEqual(Buffer.from(CSV_TEXT));
  });

  test('replaces an earlier export of the same name', async () => {
    await fileTransfer.shareCsvFile('sleep.csv', CSV_TEXT);
    await fileTransfer.shareCsvFile('sleep.csv', 'parent');
    expect(await getSharedFile().text()).toBe('parent');
  });

  test('rejects when the share sheet fails to open', async () => {
    shareAsync.mockRejectedValue(new Error('Missing activity'));
    await expect(fileTransfer.shareCsvFile('sleep.csv', CSV_TEXT)).rejects.toThrow(
      'Missing activity',
    );
  });
});

describe.each(['ios', 'android'])('pickFile on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('resolves to null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });
    expect(await fileTransfer.pickFile()).toBeNull();
  });

  test('offers files of every type', async () => {
    stubPickedFile('');
    await fileTransfer.pickFile();
    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  test('reports the size in bytes', async () => {
    stubPickedFile('Zoë');
    expect((await fileTransfer.pickFile()).sizeBytes).toBe(4);
  });

  test('decodes UTF-8', async () => {
    stubPickedFile('Zoë');
    const pickedFile = await fileTransfer.pickFile();
    expect(await pickedFile.readText()).toBe('Zoë');
  });

  test('decodes an invalid byte as U+FFFD', async () => {
    stubPickedFile(Uint8Array.of(0x41, 0xff));
    const pickedFile = await fileTransfer.pickFile();
    expect(await pickedFile.readText()).toBe('A\uFFFD');
  });
});

describe('deleteTemporaryFiles', () => {
  test('does not throw when there are none', () => {
    expect(() => fileTransfer.deleteTemporaryFiles()).not.toThrow();
  });

  test('deletes an exported file', async () => {
    await fileTransfer.shareCsvFile('sleep.csv', CSV_TEXT);
    fileTransfer.deleteTemporaryFiles();
    expect(getSharedFile().exists).toBe(false);
  });

  test('deletes the copy that the iOS picker made', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const copyUri = stubPickedFile(CSV_TEXT);
    await fileTransfer.pickFile();
    fileTransfer.deleteTemporaryFiles();
    expect(new File(copyUri).exists).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('keeps the original that the Android picker returned', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const originalUri = stubPickedFile(CSV_TEXT);
    await fileTransfer.pickFile();
    fileTransfer.deleteTemporaryFiles();
    expect(new File(originalUri).exists).toBe(true);
  });
});
