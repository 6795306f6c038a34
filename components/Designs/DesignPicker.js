import { Modal } from 'react-native';
import ToastOutlet from '../Common/ToastOutlet';
import DesignBrowser from './DesignBrowser';

const OWN_DESIGN_FILTERS = { collection: 'mine' };

/** The design gallery over the current screen. Render it only while it is open. */
const DesignPicker = ({ selectedDesign, onSelect, onClose, ...browserProps }) => {
  const selectDesign = (design) => {
    onSelect(design);
    onClose();
  };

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
        requestedFilters={selectedDesign.isBuiltIn ? undefined : OWN_DESIGN_FILTERS}
        selectedDesign={selectedDesign}
        onBack={onClose}
        onSelect={selectDesign}
      />
      <ToastOutlet />
    </Modal>
  );
};

export default DesignPicker;
