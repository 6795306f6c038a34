import { useNavigation } from '@react-navigation/native';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';

const NewDesignSheet = ({ onClose }) => {
  const navigation = useNavigation();
  const openEditor = (params) => {
    onClose();
    navigation.navigate('DesignEditor', params);
  };

  return (
    <Sheet title="New design" onClose={onClose}>
      <ListCard>
        <ListRow
          icon="create-outline"
          title="Start from blank"
          subtitle="Choose a size, then add text, photos and your logo."
          onPress={() => openEditor({})}
        />
        <ListRow
          icon="image-outline"
          title="Import artwork"
          subtitle="A PNG from Canva or Photoshop. Its see-through areas become photos."
          onPress={() => openEditor({ shouldImport: true })}
        />
      </ListCard>
    </Sheet>
  );
};

export default NewDesignSheet;
