import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Account } from '@/api/types';
import { localDataDeleted } from '@/store/actions';

export const accountSchema: z.ZodType<Account> = z.object({ uid: z.string(), email: z.string() });

/** The session token is not here but in TokenStorage. */
export const accountStateSchema = z.object({ signedInAccount: accountSchema.nullable() });

const initialState: z.infer<typeof accountStateSchema> = { signedInAccount: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Account>) => ({ signedInAccount: action.payload }),
    signedOut: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(localDataDeleted, () => initialState),
  selectors: { selectAccount: (state) => state.signedInAccount },
});

export const { signedIn, signedOut } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
