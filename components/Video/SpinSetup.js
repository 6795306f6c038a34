import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { getVideoSettings, loadSpinDesign } from '../../tools/video/clipOptions';
import AppText from '../Common/AppText';
import CancelButton from '../Guest/CancelButton';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import CameraPrompt from './CameraPrompt';
import { useArmTrigger } from './useArmTrigger';

/** Frames the preview for the template's design, then waits for a tap or the arm, if required. */
const SpinSetup = ({ dispatch }) => {
  const { event, translate } = useGuest();
  const hasDelay = getVideoSettings(event).spinTrigger === 'delay';
  const { data: design, isLoading } = useLiveQuery([], event.id, (database) =>
    loadSpinDesign(database, event),
  );
  const startRecording = () => dispatch({ type: 'setupFinished' });
  const isWatchingArm = useArmTrigger({ mustStartAtRest: false, onTurn: startRecording });
  const hint = translate(isWatchingArm ? 'video.motionHint' : 'video.tapHint');

  useEffect(() => {
    dispatch({ type: 'optionsChanged', options: { design } });
    if (hasDelay && !isLoading) {
      dispatch({ type: 'setupFinished' });
    }
  }, [dispatch, design, hasDelay, isLoading]);

  return hasDelay ? null : (
    <Pressable accessible={false} onPress={startRecording} style={StyleSheet.absoluteFill}>
      <GuestScreen isTransparent>
        <CancelButton onPress={() => dispatch({ type: 'sessionEnded' })} />
        <CameraPrompt title={translate('video.stepOn')}>
          <Pressable role="button" onPress={startRecording}>
            <AppText variant="guestBody" tone="textSecondary" isCentered>
              {hint}
            </AppText>
          </Pressable>
        </CameraPrompt>
      </GuestScreen>
    </Pressable>
  );
};

export default SpinSetup;
