import range from 'lodash/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { PIN_LENGTH } from '../../tools/booth/exitPin';
import { getTranslator } from '../../tools/translations';
import AppText from '../Common/AppText';
import Grid from '../Common/Grid';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const PinPad = ({ message, isError, disabled, translate = getTranslator(), onComplete }) => {
  const [digits, setDigits] = useState('');

  const appendDigit = (digit) => {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) {
      onComplete(pin);
    }
  };

  const renderKey = (digit) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => appendDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <AppText
        role={isError ? 'alert' : undefined}
        tone={isError ? 'danger' : 'textSecondary'}
        isCentered
      >
        {message}
      </AppText>
      <View
        accessible
        aria-label={translate('pin.progress', { number: digits.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {range(PIN_LENGTH).map((index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <Grid columnCount={3}>
        {range(1, 10).map(renderKey)}
        <View />
        {renderKey(0)}
        <Touchable
          label={translate('pin.deleteDigit')}
          disabled={disabled}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </Grid>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 340, alignSelf: 'center', gap: spacing.xl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.link,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.link },
  key: { height: sizes.guestTarget, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
});

export default PinPad;
