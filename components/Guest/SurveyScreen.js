import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import EventTitle from './EventTitle';
import GuestButton from './GuestButton';
import { useGuest } from './GuestContext';
import GuestMessage from './GuestMessage';
import GuestScreen from './GuestScreen';
import AnswerInput from './SurveyScreen/AnswerInput';
import SurveyProgress from './SurveyScreen/SurveyProgress';
import { useSurvey } from './SurveyScreen/useSurvey';

const SurveyScreen = ({ onInteraction, onDone }) => {
  const { translate } = useGuest();
  const { width, height, isTablet } = useScreenSize();
  const { question, number, total, hasAnswers, typedText, setTypedText, submitAnswer } =
    useSurvey(onDone);

  if (!question) {
    return hasAnswers ? (
      <GuestMessage icon="heart" title={translate('survey.thanks')} />
    ) : (
      <GuestScreen />
    );
  }
  // The keyboard needs the title's space.
  const hasEventTitle = isTablet && question.type !== 'text';

  return (
    <GuestScreen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {hasEventTitle && (
          <View style={styles.eventTitle}>
            <EventTitle width={Math.min(width * 0.6, 480)} height={height * 0.13} />
          </View>
        )}
        {total > 1 && <SurveyProgress number={number} total={total} />}
        <View style={styles.question}>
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
        </View>
        <View style={styles.buttons}>
          {total > 1 && (
            <GuestButton
              variant="secondary"
              title={translate('survey.skip')}
              onPress={() => submitAnswer('')}
              style={styles.button}
            />
          )}
          <GuestButton
            variant="secondary"
            title={translate(hasAnswers ? 'booth.done' : 'survey.skipAll')}
            onPress={onDone}
            style={styles.button}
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
    maxWidth: 900,
    alignSelf: 'center',
    gap: spacing.xl,
  },
  eventTitle: { alignItems: 'center' },
  question: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  buttons: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.md,
  },
  button: { flex: 1 },
});

export default SurveyScreen;
