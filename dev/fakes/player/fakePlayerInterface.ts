import { FAKE_VIDEO_SCENE } from './fakeVideoScene';

/** What the fake player shows in a WebView: the scene, a play button, the time and a seek bar. */
export const FAKE_PLAYER_INTERFACE = /* HTML */ `
  <style>
    #interface {
      position: fixed;
      inset: 0;
      color: white;
      background: #04070d;
      font:
        600 11px/16px system-ui,
        sans-serif;
      user-select: none;
      -webkit-tap-highlight-color: transparent;
    }
    #picture {
      all: unset;
      position: absolute;
      inset: 0;
      cursor: pointer;
    }
    #play-symbol {
      position: absolute;
      inset: 0;
      width: 56px;
      margin: auto;
    }
    .playing #play-symbol {
      display: none;
    }
    #notice {
      position: absolute;
      top: 10px;
      left: 10px;
      padding: 3px 9px;
      background: #04070db3;
      border-radius: 11px;
      pointer-events: none;
    }
    #footer {
      position: absolute;
      inset: auto 0 0;
      display: flex;
      align-items: center;
      gap: 10px;
      padding: 14px 12px 2px;
      background: linear-gradient(transparent, #04070dcc);
      font-variant-numeric: tabular-nums;
    }
    #seek-bar {
      flex: 1;
      height: 3px;
      padding: 12px 0;
      cursor: pointer;
      background: linear-gradient(90deg, white var(--progress), #ffffff59 0) content-box;
    }
  </style>
  <div id="interface">
    <button id="picture" aria-label="Simulated video">
      ${FAKE_VIDEO_SCENE}
      <svg id="play-symbol" viewBox="0 0 56 56">
        <circle cx="28" cy="28" r="28" fill="#04070db3" />
        <path d="M22 17l18 11-18 11z" fill="white" />
      </svg>
    </button>
    <div id="notice">Simulated video · no sound</div>
    <div id="footer">
      <span id="time"></span>
      <div id="seek-bar"></div>
    </div>
  </div>
  <script>
    const DRAW_INTERVAL_MS = 100;
    const videoDurationMs = window.fakePlayerConfig.durationMs;
    const seekBar = document.getElementById('seek-bar');

    function formatTime(timeMs) {
      const seconds = Math.floor(timeMs / 1000);
      return Math.floor(seconds / 60) + ':' + String(seconds % 60).padStart(2, '0');
    }

    function drawInterface() {
      const timeMs = window.fakePlayer.getExactTimeMs();
      const timeText = formatTime(timeMs) + ' / ' + formatTime(videoDurationMs);
      const isPlaying = window.fakePlayer.isAdvancing();
      document.getElementById('interface').classList.toggle('playing', isPlaying);
      document.getElementById('time').textContent = timeText;
      seekBar.style.setProperty('--progress', (100 * timeMs) / videoDurationMs + '%');
    }

    if (window.fakePlayer) {
      document.getElementById('picture').onclick = () => window.fakePlayer.tapVideo();
      seekBar.onclick = (event) => {
        const fraction = event.offsetX / seekBar.offsetWidth;
        window.fakePlayer.seekTo((fraction * videoDurationMs) / 1000);
      };
      setInterval(drawInterface, DRAW_INTERVAL_MS);
    }
  </script>
`;
