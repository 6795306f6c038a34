import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Calls `children({width, height})` with its own size, and centres the result. */
const MeasuredView = ({ style, children }) => {
  const [size, setSize] = useState(null);
  return (
    <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {size?.width > 0 && children(size)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});

export default MeasuredView;
