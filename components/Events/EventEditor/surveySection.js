import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../../tools/contexts/useLiveQuery';
import { formatCount } from '../../../tools/formatting';
import { MAX_QUESTION_COUNT } from '../../../tools/surveys';
import ActionCard from '../../Common/ActionCard';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import Grid from '../../Common/Grid';
import ListRow from '../../Common/ListRow';
import { useFormValue } from '../../Common/useFormValue';
import QuestionSheet, { QUESTION_TYPES } from './QuestionSheet';

const useQuestions = ({ surveyId, surveyQuestions }) => {
  const survey = useRecord('survey', surveyId).data;
  return surveyQuestions ?? survey?.questions ?? [];
};

const SurveyFields = () => {
  const questions = useQuestions(useWatch());
  const [, setQuestions] = useFormValue('surveyQuestions');
  const [editedIndex, setEditedIndex] = useState(null);

  const replaceQuestions = (index, count, ...replacements) =>
    setQuestions([
      ...questions.slice(0, index),
      ...replacements,
      ...questions.slice(index + count),
    ]);

  return (
    <>
      <AppText tone="textSecondary">
        Guests see these after sharing, and can skip them. One or two questions get the most
        answers.
      </AppText>
      {questions.length > 0 && (
        <Grid columnCount={1}>
          {questions.map((question, index) => (
            <ActionCard
              key={question.id}
              actions={[
                { title: 'Edit', onPress: () => setEditedIndex(index) },
                index > 0 && {
                  title: 'Move up',
                  onPress: () => replaceQuestions(index - 1, 2, question, questions[index - 1]),
                },
                { title: 'Remove', onPress: () => replaceQuestions(index, 1) },
              ]}
            >
              <ListRow
                icon={QUESTION_TYPES[question.type].icon}
                title={question.text}
                subtitle={question.options.join(', ') || QUESTION_TYPES[question.type].label}
              />
            </ActionCard>
          ))}
        </Grid>
      )}
      {questions.length < MAX_QUESTION_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          title="Add question"
          onPress={() => setEditedIndex(questions.length)}
        />
      )}
      {editedIndex !== null && (
        <QuestionSheet
          question={questions[editedIndex]}
          otherTexts={questions.filter((_, index) => index !== editedIndex).map(({ text }) => text)}
          onSubmit={(fields) => replaceQuestions(editedIndex, 1, { id: randomUUID(), ...fields })}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
};

const useSummary = (values) => {
  const questionCount = useQuestions(values).length;
  return questionCount > 0 ? formatCount(questionCount, 'question') : 'Off';
};

export default { title: 'Survey', icon: 'clipboard-outline', useSummary, Fields: SurveyFields };
