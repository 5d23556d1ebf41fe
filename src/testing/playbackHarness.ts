// The playback controller without React, alone or with the real page and bridge.
import { createPlaybackController } from '@/player/playback/createPlaybackController';
import type { PlaybackSnapshot } from '@/player/playback/snapshot';
import type { PlaybackLine, PlaybackOptions } from '@/player/playback/types';
import { buildPlayerPage } from '@/player/video/playerPage';
import { createVideoBridge } from '@/player/video/videoBridge';

import { buildTranscript } from './factories';
import { buildFakeApiScript, type PlayerFault } from '../../dev/fakes/player/fakeIframeApi';
import { openHeadlessPage } from '../../dev/fakes/player/headlessPage';

export const PLAYER_STATE_CODES = { ended: 0, playing: 1, paused: 2, cued: 5 };

interface ControllerSetup extends Partial<PlaybackOptions> {
  /** By default five lines: 1–4 s, 5–8 s, 9–12 s, 13–16 s and 17–20 s. */
  lines?: PlaybackLine[];
  startMs?: number;
}

export function buildLines(...rangesMs: [startMs: number, endMs: number][]): PlaybackLine[] {
  return rangesMs.map(([startMs, endMs]) => ({ startMs, endMs, thai: 'ครับ' }));
}

export function createTestController({
  lines = buildTranscript().lines,
  startMs = 0,
  playbackRate = 1,
  practiceMode = 'continuous',
  shadowingRepeatCount = 2,
}: ControllerSetup = {}) {
  let options = { playbackRate, practiceMode, shadowingRepeatCount };
  const onRateRejected = jest.fn();
  const controller = createPlaybackController({ lines, startMs, options }, onRateRejected);
  return {
    controller,
    onRateRejected,
    changeOptions(changes: Partial<PlaybackOptions>) {
      options = { ...options, ...changes };
      controller.dispatch({ type: 'optionsChanged', options });
    },
    /** Returns an array that receives each new value of a snapshot field. */
    recordChanges<Name extends keyof PlaybackSnapshot>(name: Name) {
      const values: PlaybackSnapshot[Name][] = [];
      let previousValue = controller.getSnapshot()[name];
      controller.subscribe(() => {
        const value = controller.getSnapshot()[name];
        if (value !== previousValue) values.push(value);
        previousValue = value;
      });
      return values;
    },
  };
}

const PLAYER_READY_MS = 310;

/** Loads the player page and waits until it is ready. The video starts about 200 ms later. */
export function loadTestVideo({
  durationSec = 22,
  fault = 'none',
  ...controllerSetup
}: ControllerSetup & { durationSec?: number; fault?: PlayerFault } = {}) {
  const testController = createTestController(controllerSetup);
  const onFailure = jest.fn();
  const pageId = 'test-page';
  const bridge = createVideoBridge({
    controller: testController.controller,
    pageId,
    shouldAutoplay: true,
    injectJavaScript: (script) => page.injectJavaScript(script),
    onFailure,
  });
  const apiScript = buildFakeApiScript(durationSec, fault);
  const html = buildPlayerPage({ videoId: 'sample-video', pageId, apiScript });
  const page = openHeadlessPage(html, bridge.handleMessage);
  jest.advanceTimersByTime(PLAYER_READY_MS);

  const player = page.getPlayer();
  const seekTo = jest.spyOn(player, 'seekTo');
  const getSeekTimesSec = () => seekTo.mock.calls.map(([seconds]) => seconds);
  return { ...testController, bridge, page, player, getSeekTimesSec, onFailure };
}
