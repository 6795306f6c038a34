import range from 'lodash/range';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../tools/contexts/ServicesContext';
import Slide from './Slide';

// The native pager is rebuilt when its page count changes, so slides reuse a fixed ring of pages.
const PAGE_COUNT = 30;

const Carousel = ({ slideNumber, slides, onSlideEnd }) => {
  const { PagerView } = useServices().pager;
  const pagerRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const pageIndex = slideNumber % PAGE_COUNT;
    if (pageIndex === 0 || isMotionReduced) {
      pagerRef.current.setPageWithoutAnimation(pageIndex);
    } else {
      pagerRef.current.setPage(pageIndex);
    }
  }, [slideNumber, isMotionReduced]);

  return (
    <PagerView ref={pagerRef} scrollEnabled={false} style={styles.fill}>
      {range(PAGE_COUNT).map((pageIndex) => {
        const slide = slides.find((item) => item.slideNumber % PAGE_COUNT === pageIndex);
        return (
          <View key={pageIndex} style={styles.fill}>
            {slide && (
              <Slide
                capture={slide.capture}
                neighbors={slide.neighbors}
                onEnd={() => onSlideEnd(slide)}
              />
            )}
          </View>
        );
      })}
    </PagerView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Carousel;
