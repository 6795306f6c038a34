import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCaptureFeed } from '../tools/contexts/useCaptureFeed';
import { useEventDesigns } from '../tools/contexts/useEventDesigns';
import IconButton from './Common/IconButton';
import { useRouteEvent } from './Events/useRouteEvent';
import { GuestProvider } from './Guest/GuestContext';
import SlideshowStage from './Slideshow/SlideshowStage';

const Slideshow = ({ navigation }) => {
  const event = useRouteEvent();
  const designs = useEventDesigns(event);
  const { top, right } = useSafeAreaInsets();
  useKeepAwake('Slideshow', { suppressDeactivateWarnings: true });
  useCaptureFeed(event);

  return (
    <>
      <StatusBar hidden />
      {designs.design && (
        <GuestProvider event={event} {...designs}>
          <SlideshowStage />
        </GuestProvider>
      )}
      <IconButton
        icon="close"
        tone="textMuted"
        label="Close slideshow"
        onPress={navigation.goBack}
        style={[styles.closeButton, { top, right }]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  closeButton: { position: 'absolute' },
});

export default Slideshow;
