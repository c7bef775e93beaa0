import { useEffect, useState } from 'react';

import { findNearestRecord } from '../domain/history';
import useIsScreenVisible from './useIsScreenVisible';

const PLAYBACK_DURATION_MS = 8000;
const MAX_FRAME_DURATION_MS = 400;

/**
 * Selects one of `frames`, a non-empty list of history records. Playback advances only after
 * `handleDisplay` has reported the selected frame, so a slow connection skips no frame.
 */
export default function useWebcamPlayback(frames) {
  // null follows the latest frame.
  const [selectedTimeMs, setSelectedTimeMs] = useState(null);
  const [isPlaybackRequested, setIsPlaybackRequested] = useState(false);
  const [lastDisplayedFrame, setLastDisplayedFrame] = useState(null);
  const isScreenVisible = useIsScreenVisible();

  const latestFrame = frames.at(-1);
  const frame = selectedTimeMs === null ? latestFrame : findNearestRecord(frames, selectedTimeMs);
  const nextFrame = frames[frames.indexOf(frame) + 1];
  const isPlaying = isPlaybackRequested && frame !== latestFrame;
  const isDisplayed = lastDisplayedFrame?.url === frame.url;

  const getSelection = (target) => (target === latestFrame ? null : target.timeMs);
  const nextSelection = getSelection(nextFrame ?? latestFrame);
  const frameDurationMs = Math.min(MAX_FRAME_DURATION_MS, PLAYBACK_DURATION_MS / frames.length);
  const canAdvance = isPlaying && isDisplayed && isScreenVisible;

  useEffect(() => {
    if (!canAdvance) return undefined;
    const timeoutId = setTimeout(() => setSelectedTimeMs(nextSelection), frameDurationMs);
    return () => clearTimeout(timeoutId);
  }, [canAdvance, nextSelection, frameDurationMs]);

  function selectFrame(target) {
    setIsPlaybackRequested(false);
    setSelectedTimeMs(getSelection(target));
  }

  function togglePlayback() {
    if (frame === latestFrame) setSelectedTimeMs(frames[0].timeMs);
    setIsPlaybackRequested(!isPlaying);
  }

  return {
    frame,
    /** The frame on screen: the previous one while `frame` loads. */
    visibleFrame: isDisplayed ? frame : (lastDisplayedFrame ?? frame),
    isPlaying,
    selectFrame,
    togglePlayback,
    handleDisplay: setLastDisplayedFrame,
  };
}
