import { useAction } from '../tools/contexts/FeedbackContext';
import { useRecords } from '../tools/contexts/useLiveQuery';
import { useServerCalls } from '../tools/contexts/useServerCalls';
import Button from './Common/Button';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import PortfolioEditor from './Portfolio/PortfolioEditor';
import PortfolioWelcome from './Portfolio/PortfolioWelcome';

const Portfolio = ({ navigation }) => {
  const { callAndPull } = useServerCalls();
  const portfoliosQuery = useRecords('portfolio');
  const [portfolio] = portfoliosQuery.data ?? [];
  const [createPortfolio, isCreating] = useAction(() =>
    callAndPull((api) => api.portfolio.createPortfolio()),
  );

  return portfolio ? (
    <PortfolioEditor portfolio={portfolio} />
  ) : (
    <Screen
      isNarrow
      title="Portfolio"
      onBack={navigation.goBack}
      footer={
        portfoliosQuery.data && (
          <Button title="Create my website" isLoading={isCreating} onPress={createPortfolio} />
        )
      }
    >
      <OfflineBanner message="Connect to create your website." />
      <QueryResult query={portfoliosQuery} empty={<PortfolioWelcome />} />
    </Screen>
  );
};

export default Portfolio;
