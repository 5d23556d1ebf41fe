/** A file's text in order. The interface stays responsive between two chunks. */
export type TextChunks = string[] | Generator<string>;

export interface SharedTextFile {
  name: string;
  mimeType: string;
  chunks: TextChunks;
}

interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** A `path` is relative to the app's private document directory, with `/` as its separator. */
export interface Files {
  /** Resolves to null if the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  /** Creates missing directories. An interrupted write never leaves a partial file at `path`. */
  writeText: (path: string, chunks: TextChunks) => Promise<void>;
  /** Resolves to the file names in the directory, or to [] if it does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  deleteFile: (path: string) => Promise<void>;
  /** Writes a temporary file and opens the system share sheet for it. */
  shareFile: (file: SharedTextFile) => Promise<void>;
  /** Resolves to null if the learner cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every file that the other methods wrote, temporary ones included, and cached images. */
  deleteAllFiles: () => Promise<void>;
}
