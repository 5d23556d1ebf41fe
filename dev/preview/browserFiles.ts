import { getDocumentAsync } from 'expo-document-picker';
import { clear, del, get, keys, set } from 'idb-keyval';

import type { Files } from '@/device/files';

/** Files for the browser preview: IndexedDB for storage, and a download for sharing. */
export const browserFiles: Files = {
  readText: async (path) => (await get<string>(path)) ?? null,
  writeText: (path, chunks) => set(path, [...chunks].join('')),
  deleteFile: (path) => del(path),
  deleteAllFiles: () => clear(),

  async listDirectory(path) {
    const prefix = `${path}/`;
    const paths = await keys<string>();
    return paths.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },

  async shareFile({ name, mimeType, chunks }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
    link.download = name;
    link.click();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
