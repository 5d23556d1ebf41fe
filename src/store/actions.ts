import { createAction } from '@reduxjs/toolkit';

/** "Delete all local data". Every slice except the entitlement returns to its initial state. */
export const localDataDeleted = createAction('store/localDataDeleted');
