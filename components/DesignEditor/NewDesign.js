import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Screen from '../Common/Screen';
import TopTabs from '../Common/TopTabs';
import ArtworkImport from './ArtworkImport';
import StartingLayouts from './StartingLayouts';

const TABS = [
  { value: false, label: 'Choose a layout' },
  { value: true, label: 'Import artwork' },
];

/** Calls `onCreate(design)` with a plain layout or with imported artwork. */
const NewDesign = ({ shouldImport = false, onCreate }) => {
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(shouldImport);
  return (
    <Screen title="New design" onBack={navigation.goBack}>
      <TopTabs options={TABS} value={isImporting} onChange={setIsImporting} />
      {isImporting ? (
        <ArtworkImport onImport={onCreate} />
      ) : (
        <StartingLayouts onChoose={onCreate} />
      )}
    </Screen>
  );
};

export default NewDesign;
