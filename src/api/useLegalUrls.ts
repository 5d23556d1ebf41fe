import { useDependencies } from '@/dependencies';

export function useLegalUrls(): { termsUrl: string; privacyUrl: string } {
  const { apiUrl } = useDependencies();
  return { termsUrl: `${apiUrl}/terms`, privacyUrl: `${apiUrl}/privacy` };
}
