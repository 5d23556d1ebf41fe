/** The fake video's picture: two people talking at a riverside stall. It moves under `.playing`. */
export const FAKE_VIDEO_SCENE = /* HTML */ `
  <style>
    #scene {
      width: 100%;
      height: 100%;
    }
    #scene [class] {
      transform-box: fill-box;
      transform-origin: center;
      animation: var(--animation) ease-in-out infinite alternate paused;
    }
    .playing #scene [class] {
      animation-play-state: running;
    }
    .cloud {
      --animation: drift 14s;
    }
    .boat {
      --animation: drift 9s;
    }
    .lantern {
      --animation: sway 1.7s;
    }
    .head {
      --animation: sway 2.3s;
    }
    .mouth {
      --animation: talk 0.22s;
    }
    @keyframes drift {
      to {
        transform: translateX(56px);
      }
    }
    @keyframes sway {
      from {
        transform: rotate(-3deg);
      }
      to {
        transform: rotate(3deg);
      }
    }
    @keyframes talk {
      to {
        transform: scaleY(0.3);
      }
    }
    @media (prefers-reduced-motion) {
      #scene [class] {
        animation: none;
      }
    }
  </style>
  <svg id="scene" viewBox="0 0 640 360" aria-hidden="true">
    <svg width="640" height="360">
      <!-- Sky, temple and river -->
      <rect width="640" height="360" fill="#f7d9ae" />
      <rect y="120" width="640" height="110" fill="#f5c796" />
      <circle cx="268" cy="142" r="50" fill="#fdf0d2" />
      <g class="cloud" fill="#fdf0d9">
        <rect x="10" y="74" width="96" height="16" rx="8" />
        <rect x="38" y="62" width="48" height="20" rx="10" />
        <rect x="190" y="46" width="76" height="14" rx="7" />
      </g>
      <g fill="#d99a78">
        <path d="M36 216l14-30h8l10-40h5l7-50 7 50h5l10 40h8l14 30z" />
        <path d="M0 216v-22h12l10-44 10 44h14v22zM222 216v-18l30-24 30 24h18l22-18 22 18v18z" />
      </g>
      <path
        d="M0 222q30-26 64-8 40-18 80 0 60-16 110 0 50-20 100-2 150-20 286 4v20H0z"
        fill="#5f8f6c"
      />
      <rect y="226" width="640" height="90" fill="#5c9ea6" />
      <path
        d="M236 244h66M254 258h36M24 284h52M280 286h44"
        stroke="#a9d2cd"
        stroke-width="4"
        stroke-linecap="round"
      />
      <g class="boat">
        <path d="M42 250v-14q8-8 16 0v14z" fill="#17324d" />
        <path d="M35 231l15-12 15 12z" fill="#fdf0d2" />
        <circle cx="72" cy="247" r="7" fill="#f0b13f" />
        <path d="M4 244q50 10 100 0-10 20-30 20H34q-20 0-30-20z" fill="#7b4a33" />
      </g>
      <rect y="306" width="640" height="54" fill="#8a5a40" />
      <!-- Vendor -->
      <path d="M428 262v-34q0-38 44-38t44 38v34z" fill="#fdf6e7" />
      <path d="M450 262v-68l6-2v20h32v-20l6 2v68z" fill="#3c7464" />
      <g class="head">
        <circle cx="494" cy="122" r="14" fill="#22252e" />
        <circle cx="474" cy="153" r="34" fill="#22252e" />
        <path d="M442 156q26-4 36-20 8 18 22 22 0 36-29 36t-29-38z" fill="#e2a97e" />
        <path d="M456 163v3M478 163v3" stroke="#22252e" stroke-width="5" stroke-linecap="round" />
        <ellipse class="mouth" cx="467" cy="180" rx="6" ry="5" fill="#8f3b36" />
      </g>
      <!-- Stall -->
      <path d="M366 70v200M592 70v200" stroke="#6b432f" stroke-width="8" />
      <path
        d="M366 36h198l19 44a17 17 0 0 1-34 0h-35a17 17 0 0 1-35 0h-35a17 17 0 0 1-35 0h-35a17 17 0 0 1-34 0z"
        fill="#b9503f"
      />
      <path
        d="M394 36h29l-14 44a17 17 0 0 1-35 0zM451 36h28v44a17 17 0 0 1-35 0zM507 36h29l13 44a17 17 0 0 1-35 0zM564 36h28l26 44a17 17 0 0 1-35 0z"
        fill="#fdf6e7"
      />
      <g class="lantern">
        <path d="M560 96v22" stroke="#6b432f" stroke-width="2" />
        <rect x="547" y="116" width="26" height="32" rx="12" fill="#ee9b3a" />
      </g>
      <rect x="356" y="262" width="246" height="76" fill="#17324d" />
      <rect x="344" y="252" width="270" height="14" rx="7" fill="#c98d5a" />
      <path d="M398 222l5-16" stroke="#3c7464" stroke-width="3" stroke-linecap="round" />
      <path d="M384 220h26l-4 32h-18z" fill="#d9772f" />
      <path d="M384 220h26l-1 10h-24z" fill="#fdf6e7" />
      <path
        d="M542 236h0M562 236h0M552 224h0"
        stroke="#f0b13f"
        stroke-width="20"
        stroke-linecap="round"
      />
      <path d="M526 238h52l-8 14h-36z" fill="#7b4a33" />
      <!-- Customer -->
      <path d="M124 360v-92q0-48 52-48t52 48v92z" fill="#25669b" />
      <path d="M160 221l16 20 16-20z" fill="#d29468" />
      <g class="head">
        <circle cx="174" cy="178" r="38" fill="#2d2622" />
        <path d="M146 186q16-6 20-24 20 14 45 10 6 52-32 52-30 0-33-38z" fill="#edb98d" />
        <path d="M176 188v3M199 188v3" stroke="#2d2622" stroke-width="5" stroke-linecap="round" />
        <path
          d="M179 205q8 7 16 0"
          fill="none"
          stroke="#8f3b36"
          stroke-width="3.5"
          stroke-linecap="round"
        />
      </g>
    </svg>
  </svg>
`;
