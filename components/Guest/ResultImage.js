import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { shadows } from '../../constants/theme';

/** The default `Result` of a mode: a still or a GIF, drawn at `size`. */
const ResultImage = ({ result, size }) => (
  <Image source={result.uri} cachePolicy="none" style={[size, styles.image]} />
);

const styles = StyleSheet.create({
  image: { boxShadow: shadows.print },
});

export default ResultImage;
