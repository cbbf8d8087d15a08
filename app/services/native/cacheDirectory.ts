import pLimit from 'p-limit';
import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as createUuid} from 'uuid';

/** A subdirectory of the cache, which no backup includes. Operations run in call order. */
export interface CacheDirectory {
  /** Resolves with an unused path, without a `file://` prefix. */
  createFilePath(extension: string): Promise<string>;
  deleteFile(pathOrUri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export function createCacheDirectory(name: string): CacheDirectory {
  const directory = `${Dirs.CacheDir}/${name}`;
  const limit = pLimit(1);

  return {
    createFilePath: extension =>
      limit(async () => {
        // The system can clear the cache at any time, and Android rejects `mkdir` for an existing path.
        if (!(await FileSystem.exists(directory))) {
          await FileSystem.mkdir(directory);
        }
        return `${directory}/${createUuid()}.${extension}`;
      }),
    deleteFile: pathOrUri => limit(deleteIfExists, pathOrUri),
    deleteAllFiles: () => limit(deleteIfExists, directory),
  };
}
