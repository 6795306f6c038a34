import { useState } from 'react';
import Button from './Common/Button';
import DraftBanner from './DesignEditor/DraftBanner';
import DesignBrowser from './Designs/DesignBrowser';
import NewDesignSheet from './Designs/NewDesignSheet';

/** Route params: `collection`, which is "featured", "mine" or a category. */
const Designs = ({ navigation, route }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      <DesignBrowser
        title="Designs"
        actions={<Button icon="add" title="New" label="New design" onPress={openSheet} />}
        banner={<DraftBanner />}
        requestedFilters={route.params}
        onSelect={({ id }) => navigation.navigate('DesignDetail', { designId: id })}
        onCreate={openSheet}
      />
      {isSheetOpen && <NewDesignSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default Designs;
