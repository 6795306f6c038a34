import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useAssetUri } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { pickImage } from '../../tools/pickImage';
import Button from './Button';
import ListRow from './ListRow';

const MAX_LOGO_EDGE = 1000;

const LogoRow = ({ title, emptyText = 'Optional', assetId, onChange }) => {
  const { files } = useWorkspace();
  const logoUri = useAssetUri(assetId);

  const [chooseLogo, isChoosing] = useAction(async () => {
    const image = await pickImage(MAX_LOGO_EDGE);
    if (image) {
      onChange(await files.createAsset({ ...image, kind: 'logo' }));
    }
  });

  return (
    <ListRow
      icon="image-outline"
      leading={
        logoUri && <Image source={logoUri} alt={title} contentFit="contain" style={styles.logo} />
      }
      title={title}
      subtitle={assetId ? 'Added' : emptyText}
      trailing={
        assetId ? (
          <Button
            variant="plain"
            title="Remove"
            label="Remove logo"
            onPress={() => onChange(null)}
          />
        ) : (
          <Button
            variant="plain"
            title="Choose"
            label="Choose logo"
            isLoading={isChoosing}
            onPress={chooseLogo}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  logo: { width: 40, height: 40, borderRadius: radii.control, backgroundColor: colors.white },
});

export default LogoRow;
