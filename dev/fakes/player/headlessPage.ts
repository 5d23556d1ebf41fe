// Runs a player page's inline scripts in Node, for Jest and the benchmark.
import { createContext, runInContext } from 'node:vm';

/** The members of the fake IFrame API's player that are used from outside the page. */
export interface FakePlayer {
  options: { videoId: string; playerVars: Record<string, string | number> };
  getCurrentTime: () => number;
  getPlayerState: () => number;
  getPlaybackRate: () => number;
  pauseVideo: () => void;
  seekTo: (seconds: number) => void;
  /** The true position, without the steps and staleness of `getCurrentTime`. */
  getExactTimeMs: () => number;
  tapVideo: () => void;
  emitEvent: (name: string, data?: number) => void;
}

export interface HeadlessPage {
  injectJavaScript: (script: string) => void;
  getPlayer: () => FakePlayer;
  closePage: () => void;
}

/** The delay of a message in each direction. A WebView's bridge is asynchronous. */
const BRIDGE_LATENCY_MS = 2;

export function openHeadlessPage(
  html: string,
  onMessage: (messageText: string) => void,
): HeadlessPage {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const intervals = new Set<ReturnType<typeof setInterval>>();

  function startTimeout(callback: () => void, delayMs: number): ReturnType<typeof setTimeout> {
    const timer = setTimeout(callback, delayMs);
    timers.add(timer);
    return timer;
  }

  const pageWindow = createContext({
    Date,
    document: {},
    setTimeout: startTimeout,
    clearTimeout,
    setInterval: (callback: () => void, delayMs: number) =>
      intervals.add(setInterval(callback, delayMs)),
    ReactNativeWebView: {
      postMessage: (messageText: string) =>
        startTimeout(() => onMessage(messageText), BRIDGE_LATENCY_MS),
    },
  });
  pageWindow.window = pageWindow;

  for (const [, script = ''] of html.matchAll(/<script>(.*?)<\/script>/gs)) {
    runInContext(script, pageWindow);
  }

  return {
    injectJavaScript: (script) =>
      void startTimeout(() => runInContext(script, pageWindow), BRIDGE_LATENCY_MS),
    getPlayer: () => pageWindow.fakePlayer,
    closePage() {
      timers.forEach((timer) => clearTimeout(timer));
      intervals.forEach((interval) => clearInterval(interval));
    },
  };
}
