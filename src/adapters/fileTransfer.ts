import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer } from '../ports';

const PICKED_COPY_NAME = 'picked-file';

/** Neither platform backs up the cache directory. */
function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, 'file-transfer');
}

/** Returns a reference to `fileName` in the transfer directory, which it creates if necessary. */
function prepareTemporaryFile(fileName: string): File {
  const directory = getTransferDirectory();
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

export const fileTransfer: FileTransfer = {
  async shareCsvFile(fileName, text) {
    const file = prepareTemporaryFile(fileName);
    file.create({ overwrite: true });
    await file.write(text);
    // The file stays until deleteTemporaryFiles: on Android, the receiving app may read it after
    // shareAsync has resolved.
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async pickFile() {
    // Document providers report many different MIME types for CSV files.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (canceled) return null;

    // iOS returns a copy in the app's tmp directory. Android returns the user's original.
    if (Platform.OS === 'ios') {
      await file.move(prepareTemporaryFile(PICKED_COPY_NAME), { overwrite: true });
    }
    return {
      sizeBytes: file.size,
      // File.text() throws on iOS when the bytes are not valid text; TextDecoder yields U+FFFD.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },

  deleteTemporaryFiles() {
    const directory = getTransferDirectory();
    if (directory.exists) directory.delete();
  },
};
