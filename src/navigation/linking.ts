import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from './routes';

function parseStartMs(value: string): number | undefined {
  return /^\d{1,9}$/.test(value) ? Number(value) : undefined;
}

/** Deep links, such as siang://lessons/<lessonId>?startMs=12000. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Back from a linked screen leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Lessons: '', Vocab: 'vocab', Review: 'review', Profile: 'profile' } },
      Lesson: { path: 'lessons/:lessonId', parse: { startMs: parseStartMs } },
      Paywall: 'plus',
      WordDetail: 'vocab/:lemmaId',
      ToneGuide: 'tones',
      TonePractice: 'tones/practice',
      SignIn: 'sign-in',
      About: 'about',
    },
  },
};
