import { type BuildPlayerApiScript, buildYouTubeApiScript } from '@/player/video/playerPage';

import { buildFakeApiScript } from './fakeIframeApi';
import { FAKE_PLAYER_INTERFACE } from './fakePlayerInterface';
import { getSwitches } from '../../panel/switches';

const YOUTUBE_ID_LENGTH = 11;

function isSampleVideoId(videoId: string): boolean {
  return videoId.startsWith('sample-') && videoId.length !== YOUTUBE_ID_LENGTH;
}

/** The fake player for sample videos, and YouTube for the rest unless every video is faked. */
export const buildSwitchedApiScript: BuildPlayerApiScript = (video) => {
  const { simulatedVideos, playerFault } = getSwitches();
  const areAllFaked = simulatedVideos === 'all' || process.env.EXPO_PUBLIC_FAKE_ALL_VIDEOS === '1';
  if (!areAllFaked && !isSampleVideoId(video.videoId)) return buildYouTubeApiScript(video);
  return buildFakeApiScript(video.durationSec, playerFault) + FAKE_PLAYER_INTERFACE;
};
