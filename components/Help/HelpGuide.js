import ListRow from '../Common/ListRow';
import NumberedSteps from '../Common/NumberedSteps';
import Screen from '../Common/Screen';
import { GUIDES } from './guides';

const HelpGuide = ({ navigation, route }) => {
  const { icon, title, summary, steps } = GUIDES[route.params.guideId];
  return (
    <Screen isNarrow title={title} onBack={navigation.goBack}>
      <ListRow icon={icon} tone="link" title={summary} />
      <NumberedSteps steps={steps} />
    </Screen>
  );
};

export default HelpGuide;
