import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { buildInactiveEntitlement, type Entitlement, entitlementSchema } from './entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: buildInactiveEntitlement(new Date(0)),
  reducers: {
    entitlementReceived: {
      // Throws for a value that the next launch could not read back.
      prepare: (entitlement: Entitlement) => ({ payload: entitlementSchema.parse(entitlement) }),
      reducer: (_state, action: PayloadAction<Entitlement>) => action.payload,
    },
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
