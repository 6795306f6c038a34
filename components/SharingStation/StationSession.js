import { StyleSheet, View } from 'react-native';
import CaptureMedia from '../Common/CaptureMedia';
import { getCaptureSize } from '../Guest/captureSize';
import { useGuest } from '../Guest/GuestContext';
import ShareScreen from '../Guest/ShareScreen';
import SurveyScreen from '../Guest/SurveyScreen';
import LockButton from '../Pin/LockButton';
import StationGrid from './StationGrid';
import StationPreview from './StationPreview';
import { useStationSession } from './useStationSession';

const CaptureResult = ({ result, size }) => <CaptureMedia capture={result} style={size} />;

const StationSession = ({ onUnlock }) => {
  const { event, design, singlePhotoDesign, translate } = useGuest();
  const { step, capture, listRef, reportInteraction, selectCapture, openStep, closeCapture } =
    useStationSession();
  const result = capture && {
    ...capture,
    ...getCaptureSize(capture, { design, singlePhotoDesign }),
  };
  const resultProps = { capture, result, Result: CaptureResult };

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={reportInteraction}>
      <View aria-hidden={step !== 'grid'} style={styles.fill}>
        <StationGrid listRef={listRef} onSelect={selectCapture} />
        <LockButton translate={translate} onUnlock={onUnlock} />
      </View>
      {step === 'preview' && (
        <StationPreview {...resultProps} onShare={() => openStep('share')} onBack={closeCapture} />
      )}
      {step === 'share' && (
        <ShareScreen
          {...resultProps}
          onInteraction={reportInteraction}
          onBack={() => openStep('preview')}
          onDone={event.surveyId ? () => openStep('survey') : closeCapture}
        />
      )}
      {step === 'survey' && (
        <SurveyScreen onInteraction={reportInteraction} onDone={closeCapture} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default StationSession;
