import { StyleSheet } from 'react-native';
import Card from '../Common/Card';
import DesignPreview from '../DesignCanvas/DesignPreview';

const BOUNDS = { width: 270, height: 240 };

const DesignSample = (props) => (
  <Card style={styles.card}>{props.design && <DesignPreview bounds={BOUNDS} {...props} />}</Card>
);

const styles = StyleSheet.create({
  card: { minHeight: BOUNDS.height, alignItems: 'center', justifyContent: 'center' },
});

export default DesignSample;
