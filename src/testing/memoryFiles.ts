import type { Files, TextChunks } from '@/device/files';

export function joinChunks(chunks: TextChunks): string {
  return [...chunks].join('');
}

export function createMemoryFiles() {
  const textByPath = new Map<string, string>();
  const sharedFiles: { name: string; text: string }[] = [];
  const files: Files = {
    readText: async (path) => textByPath.get(path) ?? null,
    writeText: async (path, chunks) => void textByPath.set(path, joinChunks(chunks)),
    listDirectory: async (path) =>
      [...textByPath.keys()]
        .filter((filePath) => filePath.startsWith(`${path}/`))
        .map((filePath) => filePath.slice(path.length + 1)),
    deleteFile: async (path) => void textByPath.delete(path),
    shareFile: async ({ name, chunks }) =>
      void sharedFiles.push({ name, text: joinChunks(chunks) }),
    pickFile: async () => null,
    async deleteAllFiles() {
      textByPath.clear();
      sharedFiles.length = 0;
    },
  };
  return { ...files, textByPath, sharedFiles };
}
