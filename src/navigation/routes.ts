import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Tone } from '@/api/types';

export type TabParamList = {
  Lessons: undefined;
  Vocab: undefined;
  Review: undefined;
  Profile: undefined;
};

export interface LessonParams {
  lessonId: string;
  /** Where playback starts. Without it, the lesson resumes where the learner left it. */
  startMs?: number;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Lesson: LessonParams;
  Paywall: undefined;
  WordDetail: { lemmaId: string };
  /** Without params, the session takes the due cards. */
  ReviewSession: { lemmaIds: string[] } | undefined;
  ToneGuide: { tone: Tone } | undefined;
  TonePractice: undefined;
  SignIn: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
