import type { Lesson } from '@/api/types';

/** YouTube identifies an app by a Referer that holds its application ID, and refuses without. */
export const PLAYER_ORIGIN = 'https://app.siang';

/** Returns the markup that defines `YT` and then calls `onYouTubeIframeAPIReady`. */
export type BuildPlayerApiScript = (video: Pick<Lesson, 'videoId' | 'durationSec'>) => string;

export const buildYouTubeApiScript: BuildPlayerApiScript = () =>
  '<script src="https://www.youtube.com/iframe_api"></script>';

/** Returns a script element that assigns `value` to a global. No string in it can end the element. */
export function buildGlobalScript(name: string, value: object): string {
  return `<script>window.${name} = ${JSON.stringify(value).replace(/</g, '\\u003c')};</script>`;
}

// The script relays commands and reports. The playback rules are in src/player/playback.
const PAGE_SCRIPT = /* HTML */ `
  <script>
    const REPORT_INTERVAL_MS = 250;
    const MIN_SAMPLE_DELAY_MS = 4;
    const { videoId, pageOrigin, pageId } = window.pageConfig;
    let player;
    let reportedTimeMs;
    let boundaryMs = null;
    let boundaryTimer;

    function sendMessage(message) {
      window.ReactNativeWebView.postMessage(JSON.stringify({ ...message, pageId }));
    }

    function getTimeMs() {
      return Math.round((player.getCurrentTime() || 0) * 1000);
    }

    function sendReport(timeMs) {
      reportedTimeMs = timeMs;
      const stateCode = player.getPlayerState();
      sendMessage({ type: 'report', timeMs, stateCode, rate: player.getPlaybackRate() });
    }

    // Samples more often as the boundary nears, and reports as soon as it is crossed.
    function watchBoundary() {
      clearTimeout(boundaryTimer);
      if (boundaryMs === null || player.getPlayerState() !== window.YT.PlayerState.PLAYING) return;
      const timeMs = getTimeMs();
      const delayMs = Math.max((boundaryMs - timeMs) / 2, MIN_SAMPLE_DELAY_MS);
      if (timeMs >= boundaryMs) sendReport(timeMs);
      else boundaryTimer = setTimeout(watchBoundary, delayMs);
    }

    function reportChange() {
      sendReport(getTimeMs());
      watchBoundary();
    }

    const commandHandlers = {
      play: () => player.playVideo(),
      pause: () => player.pauseVideo(),
      playFrom({ timeMs }) {
        player.seekTo(timeMs / 1000, true);
        player.playVideo();
      },
      cue: ({ timeMs }) => player.cueVideoById({ videoId, startSeconds: timeMs / 1000 }),
      setRate: ({ rate }) => player.setPlaybackRate(rate),
      setBoundary({ timeMs }) {
        boundaryMs = timeMs;
        watchBoundary();
      },
      requestReport: reportChange,
    };

    window.runCommand = (command) => commandHandlers[command.type](command);

    // Android can hold back the app's pause command until the app is in the foreground again.
    document.onvisibilitychange = () => {
      if (document.hidden) player?.pauseVideo?.();
    };

    window.onYouTubeIframeAPIReady = () => {
      player = new window.YT.Player('player', {
        width: '100%',
        height: '100%',
        videoId,
        playerVars: { playsinline: 1, enablejsapi: 1, origin: pageOrigin, rel: 0, fs: 0 },
        events: {
          onReady() {
            sendMessage({ type: 'ready' });
            setInterval(() => {
              if (getTimeMs() !== reportedTimeMs) reportChange();
            }, REPORT_INTERVAL_MS);
          },
          onStateChange: reportChange,
          onPlaybackRateChange: reportChange,
          onAutoplayBlocked: () => sendMessage({ type: 'autoplayBlocked' }),
          onError: (event) => sendMessage({ type: 'error', errorCode: event.data }),
        },
      });
    };
  </script>
`;

interface PlayerPageOptions {
  videoId: string;
  /** A random value that the page adds to its messages. Frames inside the player cannot read it. */
  pageId: string;
  apiScript: string;
}

export function buildPlayerPage({ videoId, pageId, apiScript }: PlayerPageOptions): string {
  const pageConfig = { videoId, pageId, pageOrigin: PLAYER_ORIGIN };
  return /* HTML */ `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="strict-origin-when-cross-origin" />
        <style>
          html,
          body {
            height: 100%;
            margin: 0;
            overflow: hidden;
            background: black;
          }
        </style>
      </head>
      <body>
        <div id="player"></div>
        ${buildGlobalScript('pageConfig', pageConfig)} ${PAGE_SCRIPT} ${apiScript}
      </body>
    </html>`;
}
