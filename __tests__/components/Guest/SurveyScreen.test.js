import { screen } from '@testing-library/react-native';
import { renderBooth, takePhoto } from '../../../test/boothActions';
import { advanceTime, fillField, pressButton } from '../../../test/renderApp';

const SURVEY = {
  id: 'survey-1',
  questions: [
    { id: 'question-1', text: 'Fun?', type: 'rating', options: [] },
    { id: 'question-2', text: 'Favourite?', type: 'choice', options: ['Props', 'Prints'] },
    { id: 'question-3', text: 'Comments?', type: 'text', options: [] },
  ],
};

const renderSurvey = async () => {
  const { server } = await renderBooth({ surveyId: SURVEY.id }, { records: { survey: [SURVEY] } });
  await takePhoto();
  await pressButton('Done');
  return () =>
    server.listRecords('surveyResponse').map(({ answers }) => answers.map(({ value }) => value));
};

test('a guest’s answers are saved as one response', async () => {
  const listResponses = await renderSurvey();

  await pressButton('4 out of 5');
  await pressButton('Prints');
  await fillField('Your answer', ' Loved it ');
  await pressButton('Next');
  await advanceTime(2000);

  expect(listResponses()).toEqual([[4, 'Prints', 'Loved it']]);
});

test('a typed answer is kept when the guest taps Done instead of Next', async () => {
  const listResponses = await renderSurvey();
  await pressButton('4 out of 5');
  await pressButton('Prints');

  await fillField('Your answer', 'Loved it');
  await pressButton('Done');
  await advanceTime(2000);

  expect(listResponses()).toEqual([[4, 'Prints', 'Loved it']]);
});

test('declining the survey saves nothing and returns to the start', async () => {
  const listResponses = await renderSurvey();

  await pressButton('No thanks');

  expect(screen.getByText('Tap to start')).toBeVisible();
  expect(listResponses()).toEqual([]);
});

test('the answers of a guest who walks away are kept', async () => {
  const listResponses = await renderSurvey();
  await pressButton('5 out of 5');

  await advanceTime(46000);

  expect(listResponses()).toEqual([[5]]);
});
