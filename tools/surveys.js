import uniq from 'lodash/uniq';
import moment from 'moment-timezone';
import { GUEST_SOURCES } from '../constants/guestSources';
import { listRecords } from './database/records';
import { MAX_NAME_LENGTH } from './formRules';

export const RATING_VALUES = [1, 2, 3, 4, 5];
export const MAX_QUESTION_COUNT = 10;
export const MAX_ANSWER_LENGTH = 1000;
const MAX_OPTION_COUNT = 8;

export const parseOptions = (text) =>
  uniq(text.split('\n').map((line) => line.trim())).filter(Boolean);

export const validateOptions = (text) => {
  const options = parseOptions(text);
  if (options.length < 2 || options.length > MAX_OPTION_COUNT) {
    return `Give 2 to ${MAX_OPTION_COUNT} choices, each on its own line.`;
  }
  return (
    options.every((option) => option.length <= MAX_NAME_LENGTH) ||
    `Keep each choice to ${MAX_NAME_LENGTH} characters.`
  );
};

/**
 * Replaces the event editor's `surveyQuestions`, if edited, with the id of a new survey. A survey
 * is never changed in place, because a duplicated event shares it.
 */
export const saveEditedSurvey = async (store, { surveyQuestions: questions, ...values }) => {
  if (!questions) {
    return values;
  }
  return {
    ...values,
    surveyId: questions.length > 0 ? await store.createRecord('survey', { questions }) : null,
  };
};

export const loadSurveyRows = async (database, eventId, timeZone) => {
  const responses = await listRecords(database, 'surveyResponse', {
    where: { eventId },
    orderBy: 'createdAt',
  });
  const questionTexts = uniq(
    responses.flatMap(({ answers }) => answers.map(({ questionText }) => questionText)),
  );
  return [
    [`Time (${timeZone})`, 'Source', ...questionTexts],
    ...responses.map(({ createdAt, source, answers }) => [
      moment.tz(createdAt, timeZone),
      GUEST_SOURCES[source],
      ...questionTexts.map(
        (text) => answers.find(({ questionText }) => questionText === text)?.value,
      ),
    ]),
  ];
};
