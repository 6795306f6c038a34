import { useAudioPlayer } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { playAudio } from '../../../tools/playAudio';
import { useReversedFrames } from './useReversedFrames';

// A timer that is later than this was suspended with the app, and the missed steps are not replayed.
const MAX_CATCH_UP_MS = 300;

const useIsLoaded = (video) => {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const handleStatus = ({ status }) => status === 'readyToPlay' && setIsLoaded(true);
    handleStatus(video);
    const subscription = video.addListener('statusChange', handleStatus);
    return () => subscription.remove();
  }, [video]);
  return isLoaded;
};

// expo-video cannot play in reverse, so it pauses while ReversedFrames draws such a segment.
const applySegment = (video, segment, previous) => {
  const isContinuous = previous?.rate >= 0 && previous.sourceEndS === segment.sourceStartS;
  if (!isContinuous) {
    video.currentTime = segment.sourceStartS;
  }
  if (segment.rate > 0) {
    video.playbackRate = segment.rate;
    video.play();
  } else {
    video.pause();
  }
};

/** Steps a video player and a music player through the timeline, in a loop. */
export const useClipPlayback = ({ uri, playback, startsMuted }) => {
  const { timeline, soundtrack, hasRecordedAudio } = playback;
  const firstBeatS = soundtrack?.firstBeatS ?? 0;
  const video = useVideoPlayer(uri);
  // Deactivating the audio session would interrupt the camera's microphone on iOS.
  const music = useAudioPlayer(soundtrack?.source ?? null, { keepAudioSessionActive: true });
  const activeMusic = soundtrack?.source ? music : null;
  const isLoaded = useIsLoaded(video);
  const framesBySegment = useReversedFrames(uri, timeline);
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(startsMuted);
  // Counts segments across loops, so that a repeated segment restarts its effects.
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    video.muted = isMuted || !hasRecordedAudio;
    music.muted = isMuted;
  }, [video, music, isMuted, hasRecordedAudio]);

  useEffect(() => {
    if (!isLoaded || isPaused) {
      video.pause();
      activeMusic?.pause();
      return;
    }
    let timer;
    // Each deadline follows from the previous one, so late timers do not drift from the music.
    const playStep = (index, startTime) => {
      const segmentIndex = index % timeline.length;
      const segment = timeline[segmentIndex];
      if (segmentIndex === 0 && activeMusic) {
        activeMusic.seekTo(firstBeatS);
        playAudio(activeMusic);
      }
      applySegment(video, segment, timeline[segmentIndex - 1]);
      setStepIndex(index);
      const endTime = Math.max(startTime, Date.now() - MAX_CATCH_UP_MS) + segment.durationS * 1000;
      timer = setTimeout(() => playStep(index + 1, endTime), endTime - Date.now());
    };
    music.loop = true;
    playStep(0, Date.now());
    return () => clearTimeout(timer);
  }, [video, music, activeMusic, timeline, firstBeatS, isLoaded, isPaused]);

  const segment = timeline[stepIndex % timeline.length];
  return {
    surface: { video, segment, stepIndex, isPaused, frames: framesBySegment.get(segment) },
    controls: {
      isPaused,
      isMuted,
      hasSound: Boolean(soundtrack || hasRecordedAudio),
      onTogglePause: () => setIsPaused(!isPaused),
      onToggleMute: () => setIsMuted(!isMuted),
    },
  };
};
