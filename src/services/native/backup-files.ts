import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '../account';
import { runSystemPrompt } from '../system-prompt';

export const nativeBackupFiles: BackupFiles = {
  createFile(name) {
    // The last export stays until now: Android's receiving app reads it after the sheet closes.
    const directory = new Directory(Paths.cache, 'backup');
    if (directory.exists) directory.delete();
    const file = new File(directory, name);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      write: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },
  openFile(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return { read: (byteCount) => handle.readBytes(byteCount), close: () => handle.close() };
  },
  shareFile: (uri) =>
    runSystemPrompt(() =>
      shareAsync(uri, { mimeType: 'application/octet-stream', UTI: 'public.data' }),
    ),
  async pickFile() {
    // Mail and cloud drives rewrite the type of an unknown extension, so every type is offered.
    const { assets } = await runSystemPrompt(() =>
      getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
    );
    return assets?.[0] ?? null;
  },
};
