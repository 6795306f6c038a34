import { Children, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Every page is mounted, and all but the selected one are hidden from queries. */
const PagerView = ({ ref, children }) => {
  const [pageIndex, setPage] = useState(0);
  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));
  return Children.map(children, (page, index) => (
    <View aria-hidden={index !== pageIndex}>{page}</View>
  ));
};

export const createPager = () => ({ PagerView });
