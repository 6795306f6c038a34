import { useEffect, useEffectEvent, useState } from 'react';
import { useFeedback } from '../../../tools/contexts/FeedbackContext';
import { useRecord } from '../../../tools/contexts/useLiveQuery';
import { useTimeout } from '../../../tools/contexts/useTimeout';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { useGuest } from '../GuestContext';

const THANKS_DURATION_MS = 1500;

/** Saves the answers given so far when the screen closes, also if the guest has walked away. */
export const useSurvey = (onDone) => {
  const { event, source, isTestMode, translate } = useGuest();
  const { store } = useWorkspace();
  const { showToast } = useFeedback();
  const [surveyId] = useState(event.surveyId);
  const { data: survey, isLoading } = useRecord('survey', surveyId);
  const questions = survey?.questions ?? [];
  // One entry for each question passed; a skipped question's is empty.
  const [values, setValues] = useState([]);
  // The current question's text counts as an answer before it is submitted.
  const [typedText, setTypedText] = useState('');
  const answers = questions
    .map(({ id, text, type }, index) => ({
      questionId: id,
      questionText: text,
      type,
      value: index === values.length ? typedText.trim() : values[index],
    }))
    .filter(({ value }) => value);
  const hasAnswers = answers.length > 0;
  const isFinished = !isLoading && values.length >= questions.length;

  const saveResponse = useEffectEvent(() => {
    if (hasAnswers && !isTestMode) {
      store
        .createRecord('surveyResponse', { eventId: event.id, surveyId, source, answers })
        .catch(() => showToast(translate('share.failed'), 'warning'));
    }
  });
  useEffect(() => () => saveResponse(), []);

  const closeDelayMs = hasAnswers ? THANKS_DURATION_MS : 0;
  useTimeout(onDone, isFinished ? closeDelayMs : null);

  return {
    question: questions[values.length],
    number: values.length + 1,
    total: questions.length,
    hasAnswers,
    typedText,
    setTypedText,
    submitAnswer: (value) => {
      setValues([...values, value]);
      setTypedText('');
    },
  };
};
