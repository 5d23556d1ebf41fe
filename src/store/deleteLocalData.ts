import { KEY_PREFIX } from 'redux-persist';

import { waitForVocabLoad } from '@/vocab/storage/loadVocab';

import { localDataDeleted } from './actions';
import type { AppThunk } from './createAppStore';

const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
const DEVELOPMENT_KEY_PREFIX = 'development:';

function isLearnerDataKey(key: string): boolean {
  return key !== ENTITLEMENT_KEY && !key.startsWith(DEVELOPMENT_KEY_PREFIX);
}

/** "Delete all local data". It rejects if anything may be left, and is safe to repeat. */
export function deleteLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files, snapshotRepository, storage, wordRepository }) => {
    // A load that ended later would put its words back in the store.
    await dispatch(waitForVocabLoad());
    dispatch(localDataDeleted());

    await snapshotRepository.waitUntilIdle();
    await files.deleteAllFiles();

    await wordRepository.waitUntilIdle();
    const keys = (await storage.getAllKeys()).filter(isLearnerDataKey);
    if (keys.length > 0) await storage.multiRemove(keys);
  };
}
