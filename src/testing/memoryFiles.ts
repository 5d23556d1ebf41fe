import type { Files, SharedTextFile } from '@/device/files';

export function createMemoryFiles() {
  const textByPath = new Map<string, string>();
  const sharedFiles: SharedTextFile[] = [];
  const files: Files = {
    readText: async (path) => textByPath.get(path) ?? null,
    writeText: async (path, text) => void textByPath.set(path, text),
    listDirectory: async (path) =>
      [...textByPath.keys()]
        .filter((filePath) => filePath.startsWith(`${path}/`))
        .map((filePath) => filePath.slice(path.length + 1)),
    deleteFile: async (path) => void textByPath.delete(path),
    shareFile: async (file) => void sharedFiles.push(file),
    pickFile: async () => null,
    async deleteAllFiles() {
      textByPath.clear();
      sharedFiles.length = 0;
    },
  };
  return { ...files, textByPath, sharedFiles };
}
