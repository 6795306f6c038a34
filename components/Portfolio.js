import { useAction } from '../tools/contexts/FeedbackContext';
import { useRecords } from '../tools/contexts/useLiveQuery';
import { useServerCalls } from '../tools/contexts/useServerCalls';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import PortfolioEditor from './Portfolio/PortfolioEditor';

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
      title="Portfolio"
      onBack={navigation.goBack}
      footer={
        portfoliosQuery.data && (
          <Button title="Create my website" isLoading={isCreating} onPress={createPortfolio} />
        )
      }
    >
      <OfflineBanner message="Connect to create your website." />
      <QueryResult
        query={portfoliosQuery}
        empty={
          <EmptyState
            icon="globe-outline"
            title="A website for your booth"
            message="Show your services and best photos, and get inquiries straight into the app. Nobody sees it until you publish."
          />
        }
      />
    </Screen>
  );
};

export default Portfolio;
