import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';
import { useScreenSize } from '../../../tools/screenSize';
import { MAX_ANSWER_LENGTH, RATING_VALUES } from '../../../tools/surveys';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import TextField from '../../Common/TextField';
import Touchable from '../../Common/Touchable';
import GuestButton from '../GuestButton';
import { useGuest } from '../GuestContext';

const AnswerInput = ({ question, text, onChangeText, onAnswer }) => {
  const { theme, translate } = useGuest();
  const { isTablet } = useScreenSize();

  if (question.type === 'rating') {
    return (
      <View style={[styles.stars, isTablet && styles.tabletStars]}>
        {RATING_VALUES.map((value) => (
          <Touchable
            key={value}
            label={translate('survey.rating', { value })}
            onPress={() => onAnswer(value)}
            style={styles.star}
          >
            <Icon name="star-outline" size={isTablet ? 80 : 40} color={theme.textColor} />
            <AppText variant="guestLabel">{value}</AppText>
          </Touchable>
        ))}
      </View>
    );
  }
  if (question.type === 'choice') {
    return (
      <View style={styles.column}>
        {question.options.map((option) => (
          <GuestButton key={option} title={option} onPress={() => onAnswer(option)} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <TextField
        isLarge
        isLabelHidden
        multiline
        label={translate('survey.answer')}
        placeholder={translate('survey.answer')}
        value={text}
        maxLength={MAX_ANSWER_LENGTH}
        autoCorrect={false}
        contextMenuHidden
        focusColor={theme.textColor}
        onChangeText={onChangeText}
      />
      <GuestButton title={translate('survey.next')} onPress={() => onAnswer(text.trim())} />
    </View>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  tabletStars: { gap: spacing.md },
  star: {
    flex: 1,
    maxWidth: 132,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: spacing.md },
});

export default AnswerInput;
