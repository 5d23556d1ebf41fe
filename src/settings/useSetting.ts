import type { Settings } from './settingsSlice';
import { useAppSelector } from '@/store/hooks';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector((state) => state.settings[name]);
}
