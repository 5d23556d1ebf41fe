import { buildLesson } from '@/testing/factories';
import { loadTestVideo, PLAYER_STATE_CODES } from '@/testing/playbackHarness';

import { buildPlayerPage, buildYouTubeApiScript, PLAYER_ORIGIN } from './playerPage';
import appConfig from '../../../app.config';
import { buildFakeApiScript } from '../../../dev/fakes/player/fakeIframeApi';
import { openHeadlessPage } from '../../../dev/fakes/player/headlessPage';

function getPlayerOptions(videoId: string) {
  const apiScript = buildFakeApiScript(20, 'none');
  const html = buildPlayerPage({ videoId, pageId: 'page', apiScript });
  return openHeadlessPage(html, jest.fn()).getPlayer().options;
}

test('the page’s origin holds the application ID of both platforms', () => {
  expect(PLAYER_ORIGIN).toBe(`https://${appConfig.ios?.bundleIdentifier?.toLowerCase()}`);
  expect(PLAYER_ORIGIN).toBe(`https://${appConfig.android?.package?.toLowerCase()}`);
});

test('the player plays inline, names the origin and has no full-screen button', () => {
  expect(getPlayerOptions('sample-video').playerVars).toEqual({
    playsinline: 1,
    enablejsapi: 1,
    origin: 'https://app.siang',
    rel: 0,
    fs: 0,
  });
});

test.each(['</script><script>window.YT = null;</script>', '"; throw 1; //', '<!--\\\n$&`'])(
  'the video ID %j stays text',
  (videoId) => {
    expect(getPlayerOptions(videoId).videoId).toBe(videoId);
  },
);

test('a hidden page pauses without a command from the app', () => {
  const { page, player } = loadTestVideo();
  jest.advanceTimersByTime(1000);

  page.injectJavaScript('document.hidden = true; document.onvisibilitychange();');
  jest.advanceTimersByTime(10);

  expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
});

test('the production page defines its callback before it loads the IFrame API', () => {
  const apiScript = buildYouTubeApiScript(buildLesson());

  const html = buildPlayerPage({ videoId: 'sample-video', pageId: 'page', apiScript });

  expect(html).toMatch(/onYouTubeIframeAPIReady =.*src="https:\/\/www\.youtube\.com\/iframe_api"/s);
});
