import { buildGlobalScript } from '@/player/video/playerPage';

import type { Switches } from '../../panel/switchDefinitions';

export type PlayerFault = Switches['playerFault'];

// The part of YouTube's IFrame Player API that the app uses, with its reported timing and quirks.
// It needs no DOM. The player is also exposed as window.fakePlayer, for the scene and for tests.
const FAKE_API_SCRIPT = /* HTML */ `
  <script>
    const PlayerState = { UNSTARTED: -1, ENDED: 0, PLAYING: 1, PAUSED: 2, BUFFERING: 3, CUED: 5 };
    const READY_DELAY_MS = 300;
    const EVENT_DELAY_MS = 40;
    const TIME_STEP_MS = 15;
    const BACKWARD_STEP_PERIOD = 23;
    const BACKWARD_STEP_MS = 8;
    const STALE_TIME_MS = 30;
    const BUFFERING_DURATIONS_MS = [210, 245, 225, 260, 235];
    const BUFFER_AHEAD_MS = 10000;
    const KEYFRAME_INTERVAL_MS = 2000;
    const EMBEDDING_REFUSED_CODE = 150;
    const { durationMs, fault } = window.fakePlayerConfig;

    class FakePlayer {
      constructor(elementId, options) {
        this.options = options;
        this.state = PlayerState.UNSTARTED;
        this.rate = 1;
        this.isBlocked = fault === 'blocked autoplay';
        this.bufferingCount = 0;
        this.bufferedRange = null;
        this.staleTime = null;
        this.setClock(0);
        window.fakePlayer = this;
        setTimeout(() => {
          this.emitEvent('onReady');
          if (fault !== 'unavailable') return;
          setTimeout(() => this.emitEvent('onError', EMBEDDING_REFUSED_CODE), EVENT_DELAY_MS);
        }, READY_DELAY_MS);
      }

      getPlayerState() {
        return this.state;
      }

      getPlaybackRate() {
        return this.rate;
      }

      getCurrentTime() {
        if (this.staleTime && Date.now() < this.staleTime.expiresAt) return this.staleTime.seconds;
        if (this.state !== PlayerState.PLAYING) return this.clock.timeMs / 1000;
        const stepCount = Math.floor((Date.now() - this.clock.setAt) / TIME_STEP_MS);
        const isBackwardStep = stepCount > 0 && stepCount % BACKWARD_STEP_PERIOD === 0;
        const errorMs = isBackwardStep ? TIME_STEP_MS + BACKWARD_STEP_MS : 0;
        const elapsedMs = (stepCount * TIME_STEP_MS - errorMs) * this.rate;
        return Math.min(this.clock.timeMs + elapsedMs, durationMs) / 1000;
      }

      playVideo() {
        if (this.isAdvancing()) return;
        if (this.state === PlayerState.ENDED) this.setClock(0);
        if (this.state === PlayerState.PAUSED && !this.staleTime) this.startPlaying();
        else this.startBuffering();
      }

      pauseVideo() {
        if (this.isAdvancing()) this.changeState(PlayerState.PAUSED);
      }

      seekTo(seconds) {
        this.staleTime = { seconds: this.getCurrentTime(), expiresAt: Date.now() + STALE_TIME_MS };
        this.setClock(this.loadMedia(Math.min(seconds * 1000, durationMs)));
        if (this.state !== PlayerState.PAUSED) this.startBuffering();
      }

      cueVideoById({ startSeconds }) {
        this.setClock(startSeconds * 1000);
        this.rate = 1;
        this.changeState(PlayerState.CUED);
      }

      setPlaybackRate(rate) {
        if (fault === 'rejected rate') return;
        setTimeout(() => {
          if (rate === this.rate) return;
          this.setClock(this.getExactTimeMs());
          this.rate = rate;
          if (this.state === PlayerState.PLAYING) this.startPlaying();
          this.emitEvent('onPlaybackRateChange', rate);
        }, EVENT_DELAY_MS);
      }

      // The methods below are not part of YouTube's API.

      tapVideo() {
        this.isBlocked = false;
        if (this.isAdvancing()) this.pauseVideo();
        else this.playVideo();
      }

      getExactTimeMs() {
        const elapsedMs = this.state === PlayerState.PLAYING ? Date.now() - this.clock.setAt : 0;
        return Math.min(this.clock.timeMs + elapsedMs * this.rate, durationMs);
      }

      isAdvancing() {
        return this.state === PlayerState.PLAYING || this.state === PlayerState.BUFFERING;
      }

      setClock(timeMs) {
        this.clock = { timeMs, setAt: Date.now() };
      }

      // Returns where a seek lands: on targetMs if it is buffered, else on the previous keyframe.
      loadMedia(targetMs) {
        const range = this.bufferedRange;
        if (range) range.endMs = Math.max(range.endMs, this.getExactTimeMs() + BUFFER_AHEAD_MS);
        if (range && targetMs >= range.startMs && targetMs <= range.endMs) return targetMs;
        const keyframeMs = targetMs - (targetMs % KEYFRAME_INTERVAL_MS);
        this.bufferedRange = { startMs: keyframeMs, endMs: keyframeMs };
        return keyframeMs;
      }

      startBuffering() {
        if (fault === 'unavailable') return;
        if (this.isBlocked) return this.emitEvent('onAutoplayBlocked');
        const durationIndex = this.bufferingCount++ % BUFFERING_DURATIONS_MS.length;
        this.changeState(PlayerState.BUFFERING);
        this.timer = setTimeout(() => this.startPlaying(), BUFFERING_DURATIONS_MS[durationIndex]);
      }

      startPlaying() {
        this.staleTime = null;
        this.changeState(PlayerState.PLAYING);
        const remainingMs = (durationMs - this.clock.timeMs) / this.rate;
        this.timer = setTimeout(() => this.changeState(PlayerState.ENDED), remainingMs);
      }

      changeState(state) {
        clearTimeout(this.timer);
        this.setClock(this.getExactTimeMs());
        if (state === this.state) return;
        this.state = state;
        this.emitEvent('onStateChange', state);
      }

      emitEvent(name, data) {
        this.options.events[name]?.({ target: this, data });
      }
    }

    // A script that fails to download defines nothing and raises no event.
    if (fault !== 'load timeout') {
      window.YT = { Player: FakePlayer, PlayerState };
      window.onYouTubeIframeAPIReady();
    }
  </script>
`;

export function buildFakeApiScript(durationSec: number, fault: PlayerFault): string {
  const config = { durationMs: durationSec * 1000, fault };
  return buildGlobalScript('fakePlayerConfig', config) + FAKE_API_SCRIPT;
}
