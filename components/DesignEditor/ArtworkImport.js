import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { describeError } from '../../tools/api/errors';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { ARTWORK_FORMATS, ArtworkError } from '../../tools/designEditor/artworkFile';
import { importArtwork } from '../../tools/designEditor/artworkImport';
import { getDesignDimensions } from '../../tools/designs/geometry';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import { describeArtworkError, describeImport } from './artworkMessages';
import ImportIllustration from './ImportIllustration';

const pickFromPhotos = () => launchImageLibraryAsync({ mediaTypes: ['images'] });
const pickFromFiles = () => getDocumentAsync({ type: 'image/*' });

const FormatRow = ({ format }) => {
  const { width, height } = getDesignDimensions(format);
  return (
    <ListRow
      title={format.label}
      trailing={<AppText tone="textMuted">{`${width} × ${height} px`}</AppText>}
    />
  );
};

const ArtworkImport = ({ onImport }) => {
  const workspace = useWorkspace();
  const { showToast } = useFeedback();
  const { isLandscape } = useScreenSize();
  const [errorMessage, setErrorMessage] = useState(null);

  const [importFile, isImporting] = useAction(
    async (pickFile) => {
      setErrorMessage(null);
      const { canceled, assets } = await pickFile();
      if (!canceled) {
        const result = await importArtwork(workspace, assets[0]);
        showToast(describeImport(result));
        onImport(result.design);
      }
    },
    (error) =>
      setErrorMessage(
        error instanceof ArtworkError ? describeArtworkError(error) : describeError(error),
      ),
  );

  return (
    <Columns
      isStacked={!isLandscape}
      first={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : (
            <Card>
              <ImportIllustration />
              <AppText tone="textSecondary" isCentered>
                Export a PNG from Canva or Photoshop. Each transparent window becomes a photo slot.
              </AppText>
            </Card>
          )}
          <Button
            icon="images-outline"
            title="Choose from Photos"
            isLoading={isImporting}
            onPress={() => importFile(pickFromPhotos)}
          />
          <Button
            variant="secondary"
            icon="folder-outline"
            title="Choose from Files"
            disabled={isImporting}
            onPress={() => importFile(pickFromFiles)}
          />
        </>
      }
      second={
        <Section overline="Best sizes">
          <ListCard>
            {ARTWORK_FORMATS.map((format) => (
              <FormatRow key={format.label} format={format} />
            ))}
          </ListCard>
        </Section>
      }
    />
  );
};

export default ArtworkImport;
