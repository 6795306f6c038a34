import { StyleSheet } from 'react-native';
import { useScreenSize } from '../../tools/screenSize';
import CancelButton from '../Guest/CancelButton';
import GuestScreen from '../Guest/GuestScreen';
import CountdownRing from './CountdownRing';
import Flash from './Flash';
import ShotTray from './ShotTray';

const Countdown = ({ state: { step, secondsLeft, shots, shotIndex, plan }, onCancel }) => {
  const { isTablet } = useScreenSize();
  const isCounting = step === 'countdown';

  return (
    <>
      <GuestScreen isTransparent style={styles.screen}>
        {isCounting && (
          <CountdownRing key={secondsLeft} seconds={secondsLeft} diameter={isTablet ? 200 : 148} />
        )}
        {isCounting && <CancelButton onPress={onCancel} />}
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
});

export default Countdown;
