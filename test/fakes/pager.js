import { Children, createElement, useImperativeHandle, useState } from 'react';

/** Every page is mounted, and all but the selected one are hidden from queries. */
const PagerView = ({ ref, children }) => {
  const [pageIndex, setPage] = useState(0);
  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));
  // The tools project loads this file too, and it cannot import react-native.
  return Children.map(children, (page, index) =>
    createElement('View', { 'aria-hidden': index !== pageIndex }, page),
  );
};

export const createPager = () => ({ PagerView });
