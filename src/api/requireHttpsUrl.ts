/** Returns `apiUrl` without a trailing slash. A release must not send a token in clear text. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (apiUrl === undefined || !/^https:\/\/[^/\s]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL: EXPO_PUBLIC_API_URL=${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
