import { Directory, Paths } from 'expo-file-system';

import { IMAGE_DIRECTORY } from '@/domain/document';

import type { Storage } from '../account';

export const nativeStorage: Storage = {
  listImageFiles() {
    const directory = new Directory(Paths.document, IMAGE_DIRECTORY);
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => `${IMAGE_DIRECTORY}/${name}`);
  },
  clearCache() {
    for (const entry of Paths.cache.list()) entry.delete();
  },
};
