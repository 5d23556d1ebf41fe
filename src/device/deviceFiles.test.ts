import { Image } from 'expo-image';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const PATH = 'snapshots/today.json';

beforeEach(() => jest.useRealTimers());

test('a file holds its chunks in order', async () => {
  await deviceFiles.writeText(PATH, ['กาแฟ', ' ', 'เย็น']);

  expect(await deviceFiles.readText(PATH)).toBe('กาแฟ เย็น');
});

test('the event loop runs during a write of several chunks', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout);

  await deviceFiles.writeText(PATH, ['first', 'second']);

  expect(handleTimeout).toHaveBeenCalled();
});

test('a write that fails after its first chunk leaves the previous file', async () => {
  function* generateChunks() {
    yield 'partial';
    throw new Error('disk is full');
  }
  await deviceFiles.writeText(PATH, ['previous']);

  await expect(deviceFiles.writeText(PATH, generateChunks())).rejects.toThrow('disk is full');

  expect(await deviceFiles.readText(PATH)).toBe('previous');
});

test('deleting all files clears the cached covers', async () => {
  await deviceFiles.deleteAllFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
