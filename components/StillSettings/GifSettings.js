import { useEffect, useState } from 'react';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import StepperRow from '../Common/StepperRow';
import DesignSample from './DesignSample';
import OptionsRow from './OptionsRow';
import { useStillSettings } from './useStillSettings';

const FRAME_COUNT = 4;

const formatDuration = (durationMs) => `${durationMs / 1000} s`;

const LoopingSample = ({ frameMs, ...props }) => {
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setFrameIndex((index) => (index + 1) % FRAME_COUNT), frameMs);
    return () => clearInterval(timer);
  }, [frameMs]);
  return <DesignSample photos={[SAMPLE_PHOTOS[frameIndex]]} {...props} />;
};

const GifSettings = () => {
  const { event, singlePhotoDesign, settings, updateSettings } = useStillSettings();
  return (
    <OptionsRow
      title="GIF options"
      summary={`${FRAME_COUNT} frames, ${formatDuration(settings.gifFrameMs)} each`}
    >
      <LoopingSample design={singlePhotoDesign} event={event} frameMs={settings.gifFrameMs} />
      <StepperRow
        title="Frame length"
        subtitle="How long each frame shows"
        min={250}
        max={1000}
        step={250}
        value={settings.gifFrameMs}
        formatValue={formatDuration}
        onChange={(gifFrameMs) => updateSettings({ gifFrameMs })}
      />
    </OptionsRow>
  );
};

export default GifSettings;
