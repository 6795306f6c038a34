import { Children, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const PagerView = ({ ref, style, children }) => {
  const [{ pageIndex, isAnimated }, setPosition] = useState({ pageIndex: 0 });
  useImperativeHandle(ref, () => ({
    setPage: (index) => setPosition({ pageIndex: index, isAnimated: true }),
    setPageWithoutAnimation: (index) => setPosition({ pageIndex: index, isAnimated: false }),
  }));

  return (
    <View style={[style, styles.viewport]}>
      {Children.map(children, (page, index) => (
        <View
          style={[
            StyleSheet.absoluteFill,
            isAnimated && styles.animated,
            { transform: [{ translateX: `${100 * (index - pageIndex)}%` }] },
          ]}
        >
          {page}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  animated: { transitionProperty: 'transform', transitionDuration: '400ms' },
});

export const pager = { PagerView };
