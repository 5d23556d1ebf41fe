import type { FlashListProps } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import type { TranscriptLine } from '@/api/types';
import { usePlaybackSelector } from '@/player/PlaybackContext';

import {
  getFooterOffset,
  getLineOffset,
  getRemainingDistance,
  isLineVisible,
  type LineList,
} from './listGeometry';

const RESUME_DELAY_MS = 3000;
const RESUME_CHECK_INTERVAL_MS = 500;
const MIN_MANUAL_SCROLL_DISTANCE = 40;
const MAX_ANIMATED_SCROLL_DISTANCE = 800;
// No window shows this line without scrolling.
const FIRST_LATE_LINE_INDEX = 10;

interface PlaybackFollower {
  /** False until the list has scrolled to a late starting line. */
  isPositioned: boolean;
  isFollowing: boolean;
  returnToCurrentLine: () => void;
  listProps: Partial<FlashListProps<TranscriptLine>> & { ref: RefObject<LineList | null> };
}

/** Equal to FlashList's default key, so that rows keep their views when it starts to apply. */
function getLineKey(line: TranscriptLine): string {
  return String(line.index);
}

/**
 * Keeps the current line in view until the learner scrolls. It follows again after a seek, after
 * `returnToCurrentLine`, or once the list has been idle with the current line in view.
 */
export function useFollowPlayback(): PlaybackFollower {
  const lineIndex = usePlaybackSelector((playback) => playback.currentLineIndex);
  const hasEnded = usePlaybackSelector((playback) => playback.hasEnded);
  const seekRequestCount = usePlaybackSelector((playback) => playback.seekRequestCount);
  const isMotionReduced = useReducedMotion();
  const [isPositioned, setIsPositioned] = useState(lineIndex < FIRST_LATE_LINE_INDEX);
  const [returnCount, setReturnCount] = useState(0);
  const [interruptedRequestId, setInterruptedRequestId] = useState<number | null>(null);
  const listRef = useRef<LineList>(null);
  const targetRef = useRef<{ requestId: number; offset: number; listHeight: number }>(null);
  const scrollStateRef = useRef({ isDragging: false, lastTimeMs: 0, minDistance: 0 });

  // Each seek and each return is a new request to follow.
  const requestId = seekRequestCount + returnCount;
  const isFollowing = requestId !== interruptedRequestId;

  // Also runs after each layout, since a long list changes its estimated offsets as it measures.
  function scrollToCurrentLine(): void {
    const list = listRef.current;
    if (!isFollowing || !list?.getLayout(lineIndex)) return;
    const offset = hasEnded ? getFooterOffset(list) : getLineOffset(list, lineIndex);
    const target = { requestId, offset, listHeight: list.getWindowSize().height };
    if (shallowEqual(target, targetRef.current)) return;

    const distance = Math.abs(offset - list.getAbsoluteLastScrollOffset());
    const animated = !isMotionReduced && distance <= MAX_ANIMATED_SCROLL_DISTANCE;
    targetRef.current = target;
    scrollStateRef.current.minDistance = distance;
    // The native view has its new content size from the next frame.
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset, animated }));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const scrollState = scrollStateRef.current;
    scrollState.lastTimeMs = Date.now();
    setIsPositioned(true);
    if (!targetRef.current) return;

    // Screen readers, keyboards and wheels send no drag event, but move away from the target.
    const distance = getRemainingDistance(nativeEvent, targetRef.current.offset);
    scrollState.minDistance = Math.min(scrollState.minDistance, distance);
    if (distance - scrollState.minDistance > MIN_MANUAL_SCROLL_DISTANCE) {
      setInterruptedRequestId(requestId);
    }
  }

  const followLine = useEffectEvent(scrollToCurrentLine);
  useEffect(() => followLine(), [lineIndex, hasEnded, isFollowing, requestId]);

  const resumeIfIdle = useEffectEvent(() => {
    const { isDragging, lastTimeMs } = scrollStateRef.current;
    if (isDragging || Date.now() - lastTimeMs < RESUME_DELAY_MS) return;
    if (listRef.current && isLineVisible(listRef.current, lineIndex)) setInterruptedRequestId(null);
  });
  useEffect(() => {
    if (isFollowing) return;
    const interval = setInterval(() => resumeIfIdle(), RESUME_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isFollowing]);

  return {
    isPositioned,
    isFollowing,
    returnToCurrentLine: () => setReturnCount(returnCount + 1),
    listProps: {
      ref: listRef,
      // With a keyExtractor the list corrects its offset, which competes with scrollToCurrentLine.
      // Toggling maintainVisibleContentPosition instead makes iOS jump to a stale anchor view.
      keyExtractor: isFollowing ? undefined : getLineKey,
      scrollEventThrottle: 16,
      onCommitLayoutEffect: scrollToCurrentLine,
      onScroll: handleScroll,
      onScrollBeginDrag() {
        scrollStateRef.current.isDragging = true;
        setInterruptedRequestId(requestId);
      },
      onScrollEndDrag() {
        scrollStateRef.current.isDragging = false;
        scrollStateRef.current.lastTimeMs = Date.now();
      },
    },
  };
}
