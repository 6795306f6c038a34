import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../tools/contexts/ServicesContext';
import { getDesignAspectRatio, getDesignDimensions } from '../../tools/designs/geometry';
import DesignCanvas from './DesignCanvas';
import { getLayerImageSource } from './LayerContent';

const RENDER_TIMEOUT_MS = 30000;
const REMOTE_IMAGE_TIMEOUT_MS = 2000;
const LAYOUT_ID = 'layout';

const RenderStage = ({ job }) => {
  const { design, event, imageUris, photoUris = [], format = 'jpg', resolve, reject } = job;
  const { viewCapture } = useServices();
  const viewRef = useRef(null);
  const photos = photoUris.map((uri) => ({ uri }));
  const width = job.width ?? getDesignDimensions(design).width;
  const height = Math.round(width / getDesignAspectRatio(design));

  // The stage is captured after its layout and each layer's image have reported completion.
  const [pendingIds, setPendingIds] = useState(() => [
    LAYOUT_ID,
    ...design.layers
      .filter((layer) => getLayerImageSource(layer, { photos, imageUris }))
      .map(({ id }) => id),
  ]);
  const markComplete = (id) =>
    setPendingIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : ids));
  const isReady = pendingIds.length === 0;

  // A guest's photo is produced without a logo or overlay that cannot load. An export is not.
  const handleImageError = (layer) =>
    layer.type === 'photo' || job.isExport
      ? reject(new Error(`The image of layer id=${layer.id} did not load.`))
      : markComplete(layer.id);

  useEffect(() => {
    const timer = setTimeout(
      () => setPendingIds((ids) => ids.filter((id) => !imageUris[id]?.startsWith('http'))),
      REMOTE_IMAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [imageUris]);

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error(`Rendering exceeded ${RENDER_TIMEOUT_MS} ms.`)),
      RENDER_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [reject]);

  useEffect(() => {
    if (isReady) {
      viewCapture.captureView(viewRef.current, { width, height, format }).then(resolve, reject);
    }
  }, [isReady, viewCapture, width, height, format, resolve, reject]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={() => markComplete(LAYOUT_ID)}
      style={styles.stage}
      testID="render-stage"
    >
      <DesignCanvas
        design={design}
        event={event}
        width={width / viewCapture.getPixelRatio()}
        photos={photos}
        imageUris={imageUris}
        onImageLoad={markComplete}
        onImageError={handleImageError}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: 0 },
});

export default RenderStage;
