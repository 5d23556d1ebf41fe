import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type Ref, useImperativeHandle } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'react-redux';

import type { Lesson, Transcript } from '@/api/types';
import { App } from '@/App';
import { type Settings, settingsChanged } from '@/settings/settingsSlice';
import type { AppStore } from '@/store/createAppStore';
import type { SavedWord } from '@/vocab/savedWord';

import { advanceTime } from './device';
import { buildEntitlement, buildLesson } from './factories';
import { createFakeDependencies, type FakeDependencies } from './fakeDependencies';
import { startFakeServer } from './fakeServer';
import { buildSliceEntry } from './sliceEntries';
import { buildWordEntries } from './wordFactories';

const SETTLE_DURATION_MS = 1;

interface RenderAppOptions {
  lessons?: Lesson[];
  transcripts?: Transcript[];
  isOnline?: boolean;
  /** Activates the subscription in the fake Billing and in the cached entitlement. */
  isSubscribed?: boolean;
  settings?: Partial<Settings>;
  /** Added to storage before the launch. */
  words?: SavedWord[];
  /** The deep link that launches the app. */
  url?: string;
  /** To restart the app, unmount it and pass the previous render's dependencies. */
  dependencies?: Partial<FakeDependencies>;
}

function StoreProbe({ ref }: { ref: Ref<AppStore> }) {
  const store = useStore() as AppStore;
  useImperativeHandle(ref, () => store);
  return null;
}

/** Renders the whole app against fakes and waits for its first screen. */
export async function renderApp({
  lessons = [buildLesson()],
  transcripts = [],
  isOnline = true,
  isSubscribed = false,
  settings,
  words = [],
  url,
  dependencies: dependencyOverrides,
}: RenderAppOptions = {}) {
  const dependencies = { ...createFakeDependencies(), ...dependencyOverrides };
  dependencies.connectivity.isOnline = isOnline;
  const server = startFakeServer({ lessons, transcripts }, dependencies.connectivity);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url ?? null);
  const storeRef = createRef<AppStore>();
  if (words.length > 0) await AsyncStorage.multiSet(buildWordEntries(words));
  if (isSubscribed) {
    dependencies.billing.switches.subscription = 'yearly';
    await AsyncStorage.setItem(...buildSliceEntry('entitlement', buildEntitlement()));
  }

  render(
    <App dependencies={dependencies}>
      <StoreProbe ref={storeRef} />
    </App>,
  );
  await screen.findAllByText(/./);
  await advanceTime(SETTLE_DURATION_MS);

  const store = storeRef.current!;
  if (settings) act(() => void store.dispatch(settingsChanged(settings)));
  return { dependencies, server, store };
}

/** Waits for the control with this accessibility label, then presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(SETTLE_DURATION_MS);
}
