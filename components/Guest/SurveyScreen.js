import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import GuestButton from './GuestButton';
import { useGuest } from './GuestContext';
import GuestMessage from './GuestMessage';
import GuestScreen from './GuestScreen';
import AnswerInput from './SurveyScreen/AnswerInput';
import { useSurvey } from './SurveyScreen/useSurvey';

const SurveyScreen = ({ onInteraction, onDone }) => {
  const { theme, translate } = useGuest();
  const { isTablet } = useScreenSize();
  const { question, number, total, hasAnswers, typedText, setTypedText, submitAnswer } =
    useSurvey(onDone);

  if (!question) {
    return hasAnswers ? (
      <GuestMessage icon="heart" title={translate('survey.thanks')} />
    ) : (
      <GuestScreen />
    );
  }
  return (
    <GuestScreen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText variant="guestLabel" isCentered style={{ color: theme.textColor }}>
          {translate('survey.progress', { number, total })}
        </AppText>
        <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered>
          {question.text}
        </AppText>
        <AnswerInput
          key={question.id}
          question={question}
          text={typedText}
          onChangeText={(text) => {
            setTypedText(text);
            onInteraction();
          }}
          onAnswer={submitAnswer}
        />
        <View style={styles.buttons}>
          {total > 1 && (
            <GuestButton
              variant="secondary"
              title={translate('survey.skip')}
              onPress={() => submitAnswer('')}
            />
          )}
          <GuestButton
            variant="secondary"
            title={translate(hasAnswers ? 'booth.done' : 'survey.skipAll')}
            onPress={onDone}
          />
        </View>
      </ScrollView>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});

export default SurveyScreen;
