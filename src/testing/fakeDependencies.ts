import { act } from '@testing-library/react-native';

import { createSimulatedSpeech } from '../../dev/fakes/simulatedSpeech';
import { createFakeVideoDependencies } from './fakeVideoHost';
import type { TokenStorage } from '@/account/tokenStorage';
import type { AppDependencies } from '@/dependencies';
import type { Connectivity } from '@/device/connectivity';
import type { Files, SharedTextFile } from '@/device/files';

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity = {
    isOnline: true,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => listeners.delete(listener);
    },
    async setOnline(isOnline: boolean) {
      connectivity.isOnline = isOnline;
      await act(async () => listeners.forEach((listener) => listener(isOnline)));
    },
  };
  return connectivity satisfies Connectivity;
}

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

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

export function createFakeDependencies() {
  return {
    apiUrl: 'https://api.example.com',
    connectivity: createFakeConnectivity(),
    files: createMemoryFiles(),
    speech: createSimulatedSpeech(),
    tokenStorage: createMemoryTokenStorage(),
    ...createFakeVideoDependencies(),
  } satisfies AppDependencies;
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
