import type { FlashListProps } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getFooterOffset, getLineOffset, isLineVisible, type LineList } from './listGeometry';
import type { TranscriptLine } from '@/api/types';
import { usePlaybackSelector } from '@/player/PlaybackContext';

const RESUME_DELAY_MS = 3000;
const RESUME_CHECK_INTERVAL_MS = 500;
const MIN_MANUAL_SCROLL_DISTANCE = 40;
const MAX_ANIMATED_SCROLL_DISTANCE = 800;

interface PlaybackFollower {
  isFollowing: boolean;
  returnToCurrentLine: () => void;
  listProps: Partial<FlashListProps<TranscriptLine>> & { ref: RefObject<LineList | null> };
}

/** Keeps the current line in view, except after the learner scrolls. */
export function useFollowPlayback(): PlaybackFollower {
  const lineIndex = usePlaybackSelector((playback) => playback.currentLineIndex);
  const hasEnded = usePlaybackSelector((playback) => playback.hasEnded);
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);
  const listRef = useRef<LineList>(null);
  const targetRef = useRef<{ offset: number; minDistance: number }>(null);
  const manualScrollRef = useRef({ isDragging: false, lastTimeMs: 0 });

  // scrollToIndex misses in a long list, whose estimated offsets change after it has scrolled.
  function scrollToCurrentLine(): void {
    const list = listRef.current;
    if (!isFollowing || !list?.getLayout(lineIndex)) return;
    const offset = hasEnded ? getFooterOffset(list) : getLineOffset(list, lineIndex);
    if (offset === targetRef.current?.offset) return;
    const distance = Math.abs(offset - list.getAbsoluteLastScrollOffset());
    targetRef.current = { offset, minDistance: distance };
    const animated = !isMotionReduced && distance <= MAX_ANIMATED_SCROLL_DISTANCE;
    // The native view has its new content size from the next frame.
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset, animated }));
  }

  // Screen readers, keyboards and wheels scroll with no drag event, but away from the target.
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    manualScrollRef.current.lastTimeMs = Date.now();
    const target = targetRef.current;
    if (!target || !isFollowing) return;
    const distance = Math.abs(nativeEvent.contentOffset.y - target.offset);
    target.minDistance = Math.min(target.minDistance, distance);
    if (distance - target.minDistance > MIN_MANUAL_SCROLL_DISTANCE) setIsFollowing(false);
  }

  const followLine = useEffectEvent(scrollToCurrentLine);
  useEffect(() => followLine(), [lineIndex, hasEnded, isFollowing]);

  const resumeIfIdle = useEffectEvent(() => {
    const { isDragging, lastTimeMs } = manualScrollRef.current;
    const isIdle = !isDragging && Date.now() - lastTimeMs >= RESUME_DELAY_MS;
    if (isIdle && listRef.current) setIsFollowing(isLineVisible(listRef.current, lineIndex));
  });
  useEffect(() => {
    if (isFollowing) return;
    const interval = setInterval(() => resumeIfIdle(), RESUME_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isFollowing]);

  const returnToCurrentLine = useCallback(() => {
    targetRef.current = null;
    setIsFollowing(true);
  }, []);

  return {
    isFollowing,
    returnToCurrentLine,
    listProps: {
      ref: listRef,
      // The list's own offset correction would compete with scrollToCurrentLine.
      maintainVisibleContentPosition: { disabled: isFollowing },
      onCommitLayoutEffect: scrollToCurrentLine,
      onScroll: handleScroll,
      onScrollBeginDrag() {
        manualScrollRef.current.isDragging = true;
        setIsFollowing(false);
      },
      onScrollEndDrag() {
        manualScrollRef.current = { isDragging: false, lastTimeMs: Date.now() };
      },
    },
  };
}
