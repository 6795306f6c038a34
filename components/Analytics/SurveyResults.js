import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { colors } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useCsvExport } from '../../tools/contexts/useCsvExport';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatCount, joinDetails } from '../../tools/formatting';
import { loadSurveyRows, RATING_VALUES } from '../../tools/surveys';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import CardHeading from '../Common/CardHeading';
import Section from '../Common/Section';
import BarList from './BarList';

const listRatingRows = (counts) =>
  [...RATING_VALUES]
    .reverse()
    .map((rating) => ({ rating, label: formatCount(rating, 'star'), value: counts[rating] ?? 0 }));

const listChoiceRows = (counts) =>
  orderBy(
    Object.entries(counts).map(([label, value]) => ({ label, value })),
    'value',
    'desc',
  );

const QuestionCard = ({
  result: { questionText, type, answerCount, countsByValue, latestTexts },
}) => {
  const isRating = type === 'rating';
  const rows = isRating ? listRatingRows(countsByValue) : listChoiceRows(countsByValue);
  const average =
    isRating &&
    `${(sumBy(rows, ({ rating, value }) => rating * value) / answerCount).toFixed(1)} out of 5`;
  return (
    <Card>
      <CardHeading
        title={questionText}
        subtitle={joinDetails(average, formatCount(answerCount, 'answer'))}
      />
      <BarList rows={rows} color={isRating ? colors.warning : colors.accent} />
      {latestTexts.map((text) => (
        <AppText key={text} tone="textSecondary">
          “{text}”
        </AppText>
      ))}
    </Card>
  );
};

const SurveyResults = ({ eventId, results }) => {
  const { database } = useWorkspace();
  const { timeZone } = useAccount();
  const [exportAnswers] = useCsvExport('survey.csv', () =>
    loadSurveyRows(database, eventId, timeZone),
  );
  return (
    <Section title="Survey" actionTitle="Export CSV" onAction={exportAnswers}>
      {results.map((result) => (
        <QuestionCard key={result.type + result.questionText} result={result} />
      ))}
    </Section>
  );
};

export default SurveyResults;
