import PagerView from 'react-native-pager-view';

export const pager = { PagerView };
