import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { Files, TextChunks } from './files';

const DATA_DIRECTORY = 'data';
const TEMPORARY_DIRECTORY = 'temporary';
// expo-document-picker copies a picked file into this cache directory.
const PICKER_DIRECTORY = 'DocumentPicker';

async function writeTemporaryFile(name: string, chunks: TextChunks): Promise<File> {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for (const chunk of chunks) {
      // Writes are synchronous, so the event loop runs between them.
      if (handle.offset !== 0) await new Promise((resolve) => setTimeout(resolve));
      handle.writeBytes(new TextEncoder().encode(chunk));
    }
  } finally {
    handle.close();
  }
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
  async readText(path) {
    const file = new File(Paths.document, DATA_DIRECTORY, path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, chunks) {
    const destination = new File(Paths.document, DATA_DIRECTORY, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    const file = await writeTemporaryFile(randomUUID(), chunks);
    await file.move(destination, { overwrite: true });
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, DATA_DIRECTORY, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteFile(path) {
    deleteIfExists(new File(Paths.document, DATA_DIRECTORY, path));
  },

  async shareFile({ name, mimeType, chunks }) {
    const file = await writeTemporaryFile(name, chunks);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No type filter: file providers report JSON under several MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, DATA_DIRECTORY));
    deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY));
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY));
    await Image.clearDiskCache();
  },
};
