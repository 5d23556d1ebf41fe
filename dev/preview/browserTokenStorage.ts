import type { TokenStorage } from '@/account/tokenStorage';

const TOKEN_KEY = 'development:sessionToken';

/** A browser has no keychain. */
export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
