/* global YT */

// The IFrame Player API has no time event.
const POLL_INTERVAL_MS = 100;

const workspace = document.getElementById('workspace');

function findElementAtTime(selector, timeMs) {
  return [...workspace.querySelectorAll(selector)].find(
    ({ dataset }) => Number(dataset.startMs) <= timeMs && timeMs < Number(dataset.endMs),
  );
}

function isFollowingVideo(player) {
  return (
    player.getPlayerState() === YT.PlayerState.PLAYING &&
    document.getElementById('follow-video').checked
  );
}

function highlightActiveLine(player) {
  const timeMs = player.getCurrentTime() * 1000;
  const previousLine = workspace.querySelector('.line[aria-current]');
  const activeLine = findElementAtTime('.line', timeMs);
  const shouldFollow =
    isFollowingVideo(player) &&
    !workspace.querySelector('.panel, .htmx-request, #request-error:not([hidden])');

  if (activeLine !== previousLine) {
    previousLine?.removeAttribute('aria-current');
    activeLine?.setAttribute('aria-current', 'true');
    if (shouldFollow) {
      activeLine?.scrollIntoView({ block: 'nearest' });
    }
  }
  if (shouldFollow && !activeLine) {
    findElementAtTime('.page-link:not([aria-current])', timeMs)?.click();
  }
}

function handleClick(player, { target, isTrusted }) {
  const line = target.closest('.line');
  const timeButton = target.closest('[data-time-field]');
  if (timeButton) {
    const field = timeButton.form.elements[timeButton.dataset.timeField];
    field.value = player.getCurrentTime().toFixed(3);
  } else if (line && !target.closest('a, .panel')) {
    player.seekTo(Number(line.dataset.startMs) / 1000, true);
    player.playVideo();
  } else if (isTrusted && target.matches('.page-link') && isFollowingVideo(player)) {
    // Otherwise highlightActiveLine would return to the page that is playing.
    player.seekTo(Number(target.dataset.startMs) / 1000, true);
  }
}

window.onYouTubeIframeAPIReady = () => {
  new YT.Player('player', {
    events: {
      onReady: ({ target: player }) => {
        workspace.addEventListener('click', (event) => handleClick(player, event));
        setInterval(() => highlightActiveLine(player), POLL_INTERVAL_MS);
      },
    },
  });
};

const apiScript = document.createElement('script');
apiScript.src = 'https://www.youtube.com/iframe_api';
apiScript.addEventListener('error', () => {
  document.getElementById('player').hidden = true;
  document.getElementById('player-options').hidden = true;
  document.getElementById('player-error').hidden = false;
});
document.head.append(apiScript);
