import deburr from 'lodash/deburr';

export const normalizeSearchText = (text) => deburr(text).toLowerCase().replaceAll('’', "'").trim();
