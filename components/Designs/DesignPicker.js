import { useState } from 'react';
import { Modal } from 'react-native';
import DesignBrowser from './DesignBrowser';

/** The design gallery over the current screen. Render it only while it is open. */
const DesignPicker = ({ selectedDesign, onSelect, onClose, ...browserProps }) => {
  const [collection, setCollection] = useState(selectedDesign.isBuiltIn ? 'featured' : 'mine');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <DesignBrowser
        {...browserProps}
        collection={collection}
        onCollectionChange={setCollection}
        selectedId={selectedDesign.id}
        onBack={onClose}
        onSelect={(design) => {
          onSelect(design);
          onClose();
        }}
      />
    </Modal>
  );
};

export default DesignPicker;
