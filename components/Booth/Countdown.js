import { StyleSheet } from 'react-native';
import { useScreenSize } from '../../tools/screenSize';
import IconButton from '../Common/IconButton';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import CountdownRing from './CountdownRing';
import Flash from './Flash';
import ShotTray from './ShotTray';

const Countdown = ({ state: { step, secondsLeft, shots, shotIndex, plan }, onCancel }) => {
  const { translate } = useGuest();
  const { isTablet } = useScreenSize();
  const isCounting = step === 'countdown';

  return (
    <>
      <GuestScreen isTransparent style={styles.screen}>
        {isCounting && (
          <CountdownRing key={secondsLeft} seconds={secondsLeft} diameter={isTablet ? 200 : 148} />
        )}
        {isCounting && (
          <IconButton
            isLarge
            icon="close"
            label={translate('booth.cancel')}
            onPress={onCancel}
            style={styles.cancelButton}
          />
        )}
        {plan.shotCount > 1 && (
          <ShotTray shots={shots} shotIndex={shotIndex} shotCount={plan.shotCount} />
        )}
      </GuestScreen>
      {!isCounting && <Flash key={shotIndex} />}
    </>
  );
};

const styles = StyleSheet.create({
  screen: { alignItems: 'center' },
  cancelButton: { position: 'absolute', top: 0, left: 0 },
});

export default Countdown;
