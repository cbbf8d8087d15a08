/** A double of react-native-file-access that rejects what the native code rejects. */

export const paths = new Set<string>();

/** The requests so far. `respond` writes the response body to the file, whatever the status. */
export const downloads: {
  url: string;
  cancel: jest.Mock;
  respond(status: number): void;
}[] = [];

const removeScheme = (uri: string) => uri.replace('file://', '');

export const Dirs = {CacheDir: '/cache'};

export const FileSystem = {
  exists: async (uri: string) => paths.has(removeScheme(uri)),
  async mkdir(path: string) {
    if (paths.has(path)) {
      throw new Error('EEXIST');
    }
    paths.add(path);
  },
  async unlink(uri: string) {
    const target = removeScheme(uri);
    if (!paths.delete(target)) {
      throw new Error('Failed to unlink');
    }
    [...paths]
      .filter(path => path.startsWith(`${target}/`))
      .forEach(path => paths.delete(path));
  },
  fetchManaged(url: string, {path}: {path: string}) {
    const cancel = jest.fn();
    const result = new Promise((resolve, reject) => {
      cancel.mockImplementation(async () => reject(new Error('Canceled')));
      const respond = (status: number) => {
        createFile(path);
        resolve({ok: status === 200, status});
      };
      downloads.push({url, cancel, respond});
    });
    return {cancel, result};
  },
};

export function createFile(path: string) {
  if (!paths.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error("Directory doesn't exist");
  }
  paths.add(path);
}

export const listFiles = () => [...paths].filter(path => path.includes('.'));

export function resetFileAccess() {
  paths.clear();
  downloads.length = 0;
}
