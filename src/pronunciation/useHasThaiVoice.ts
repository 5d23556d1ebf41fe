import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/dependencies';

/** Undefined until the device answers. It is checked again when the learner returns from Settings. */
export function useHasThaiVoice(): boolean | undefined {
  const { speech } = useDependencies();
  return useQuery({
    queryKey: ['hasThaiVoice'],
    queryFn: () => speech.hasThaiVoice(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;
}
