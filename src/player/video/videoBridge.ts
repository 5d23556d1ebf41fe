import { z } from 'zod';

import type { PlaybackController } from '../playback/createPlaybackController';
import type { EngineCommand, PlayerState } from '../playback/types';

export type VideoFailure = 'unavailable' | 'loadFailed';

// Every other code, documented or not, means that the player refuses this video.
const PLAYBACK_FAILURE_CODE = 5;

// -1 (unstarted) and 5 (cued) are the same to the app.
const PLAYER_STATES_BY_CODE: Record<number, PlayerState> = {
  0: 'ended',
  1: 'playing',
  2: 'paused',
  3: 'buffering',
};

const baseMessageSchema = z.object({ pageId: z.string() });

const pageMessageSchema = z.discriminatedUnion('type', [
  baseMessageSchema.extend({ type: z.literal('ready') }),
  baseMessageSchema.extend({ type: z.literal('autoplayBlocked') }),
  baseMessageSchema.extend({ type: z.literal('error'), errorCode: z.number() }),
  baseMessageSchema.extend({
    type: z.literal('report'),
    timeMs: z.number().nonnegative(),
    stateCode: z.int(),
    rate: z.number().positive(),
  }),
]);

function parsePageMessage(messageText: string): z.infer<typeof pageMessageSchema> | null {
  try {
    return pageMessageSchema.parse(JSON.parse(messageText));
  } catch {
    return null;
  }
}

interface VideoBridgeOptions {
  controller: PlaybackController;
  pageId: string;
  shouldAutoplay: boolean;
  injectJavaScript: (script: string) => void;
  onFailure: (failure: VideoFailure) => void;
}

export interface VideoBridge {
  handleMessage: (messageText: string) => void;
  closeBridge: () => void;
}

/** Connects one player page to `controller`, as its engine from the moment the player is ready. */
export function createVideoBridge({
  controller,
  pageId,
  shouldAutoplay,
  injectJavaScript,
  onFailure,
}: VideoBridgeOptions): VideoBridge {
  let detachEngine: (() => void) | undefined;

  // The WebView's postMessage dispatches on window on iOS but on document on Android.
  function runCommand(command: EngineCommand): void {
    injectJavaScript(`window.runCommand(${JSON.stringify(command)}); true;`);
  }

  function handleMessage(messageText: string): void {
    const message = parsePageMessage(messageText);
    // On Android any frame, such as an ad, can post a message.
    if (message?.pageId !== pageId) return;
    switch (message.type) {
      case 'ready':
        detachEngine ??= controller.attachEngine({ kind: 'video', runCommand }, { shouldAutoplay });
        return;
      case 'autoplayBlocked':
        return controller.dispatch({ type: 'autoplayBlocked' });
      case 'error':
        return onFailure(
          message.errorCode === PLAYBACK_FAILURE_CODE ? 'loadFailed' : 'unavailable',
        );
      case 'report': {
        const { stateCode, timeMs, rate } = message;
        const playerState = PLAYER_STATES_BY_CODE[stateCode] ?? 'unstarted';
        controller.dispatch({ type: 'playerReported', report: { playerState, timeMs, rate } });
      }
    }
  }

  return { handleMessage, closeBridge: () => detachEngine?.() };
}
