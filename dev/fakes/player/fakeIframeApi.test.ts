// The playback tests are only as strict as these quirks.
import { buildPlayerPage } from '@/player/video/playerPage';

import { buildFakeApiScript, type PlayerFault } from './fakeIframeApi';
import { openHeadlessPage } from './headlessPage';

function openPlayingPage(fault: PlayerFault = 'none') {
  const messageTypes: string[] = [];
  const apiScript = buildFakeApiScript(60, fault);
  const html = buildPlayerPage({ videoId: 'sample-video', pageId: 'page', apiScript });
  const page = openHeadlessPage(html, (text) => messageTypes.push(JSON.parse(text).type));
  jest.advanceTimersByTime(300);
  page.getPlayer().tapVideo();
  jest.advanceTimersByTime(3210);
  return { player: page.getPlayer(), messageTypes };
}

test('the time is stale just after a seek', () => {
  const { player } = openPlayingPage();

  player.seekTo(1);
  jest.advanceTimersByTime(20);

  expect(player.getCurrentTime()).toBe(3);
});

test('a seek to an unbuffered time lands on the previous keyframe', () => {
  const { player } = openPlayingPage();

  player.seekTo(41.5);
  jest.advanceTimersByTime(100);

  expect(player.getCurrentTime()).toBe(40);
});

test('the time sometimes steps back', () => {
  const { player } = openPlayingPage();

  const timesSec = Array.from({ length: 50 }, () => {
    jest.advanceTimersByTime(15);
    return player.getCurrentTime();
  });

  expect(timesSec.some((timeSec, index) => timeSec < timesSec[index - 1])).toBe(true);
});

test('a seek restarts a video that has ended', () => {
  const { player } = openPlayingPage();
  jest.advanceTimersByTime(60_000);

  player.seekTo(10);
  jest.advanceTimersByTime(300);

  expect(player.getPlayerState()).toBe(1);
});

test('an unavailable video is ready before it fails', () => {
  expect(openPlayingPage('unavailable').messageTypes.slice(0, 2)).toEqual(['ready', 'error']);
});
