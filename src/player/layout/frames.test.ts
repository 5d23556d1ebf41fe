import fc from 'fast-check';

import { buildDisplayMetrics } from '@/testing/displayMetrics';

import { computeFrames, type Frame, type LessonFrames } from './frames';
import { listAvailableLayouts } from './layoutRules';
import type { Size } from './posture';

const INSETS = { top: 24, right: 16, bottom: 20, left: 8 };

function checkAllLayouts(checkFrames: (frames: LessonFrames, windowSize: Size) => void) {
  const side = fc.integer({ min: 320, max: 1400 });
  const property = fc.property(side, side, (width, height) => {
    for (const layout of listAvailableLayouts(buildDisplayMetrics(width, height))) {
      checkFrames(computeFrames(layout, { width, height }, INSETS), { width, height });
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

function isOverlapping(first: Frame, second: Frame) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

test('the video is at least 200×200 in every layout', () => {
  checkAllLayouts(({ video }) => {
    expect(Math.min(video.width, video.height)).toBeGreaterThanOrEqual(200);
  });
});

test('no region overlaps the video in any layout', () => {
  checkAllLayouts(({ video, ...otherFrames }) => {
    expect(Object.values(otherFrames).filter((frame) => isOverlapping(frame, video))).toEqual([]);
  });
});

test('every region lies in the safe area', () => {
  checkAllLayouts((frames, windowSize) => {
    for (const { left, top, width, height } of Object.values(frames)) {
      expect(left).toBeGreaterThanOrEqual(8);
      expect(top).toBeGreaterThanOrEqual(24);
      expect(windowSize.width - left - width).toBeGreaterThanOrEqual(16);
      expect(windowSize.height - top - height).toBeGreaterThanOrEqual(20);
    }
  });
});

test('a 320×400 window puts the header beside the video to leave room for the transcript', () => {
  const insets = { top: 24, right: 0, bottom: 0, left: 0 };

  expect(computeFrames('portrait', { width: 320, height: 400 }, insets)).toEqual({
    header: { left: 0, top: 24, width: 52, height: 200 },
    video: { left: 52, top: 24, width: 268, height: 200 },
    study: { left: 0, top: 224, width: 320, height: 176 },
  });
});
