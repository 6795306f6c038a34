import findIndex from 'lodash/findIndex';
import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import memoize from 'lodash/memoize';
import zip from 'lodash/zip';
import { DESIGN_CATEGORIES } from '../../constants/designCategories';
import { normalizeSearchText } from '../searchText';
import { BUILT_IN_CATALOG } from './builtInDesigns';

const splitWords = (text) => normalizeSearchText(text.replaceAll('×', 'x')).split(/[\s-]+/);

const listSearchWords = memoize(({ name, category, keywords, size, layoutId }) =>
  splitWords(
    [name, DESIGN_CATEGORIES[category].label, keywords, size, layoutId, 'photos'].join(' '),
  ),
);

const rotateToPreferred = (entries, layoutId, fallbackIndex) => {
  const preferredIndex = findIndex(entries, layoutId ? { layoutId } : { isFeatured: true });
  const startIndex = preferredIndex === -1 ? fallbackIndex % entries.length : preferredIndex;
  return [...entries.slice(startIndex), ...entries.slice(0, startIndex)];
};

/**
 * Returns the catalog entries that have the fields of `where` and a word starting with each word
 * of `search`. One entry of every family comes first, so that neighbours look different:
 * the one with `layoutId`, by default its featured layout.
 */
export const searchCatalog = ({ where = {}, search = '', layoutId, isOnePerFamily = false }) => {
  const prefixes = splitWords(search).filter(Boolean);
  const entries = BUILT_IN_CATALOG.filter(
    (entry) =>
      isMatch(entry, where) &&
      prefixes.every((prefix) => listSearchWords(entry).some((word) => word.startsWith(prefix))),
  );
  const rounds = zip(
    ...Object.values(groupBy(entries, 'familyId')).map((familyEntries, index) =>
      rotateToPreferred(familyEntries, layoutId, index),
    ),
  );
  return rounds
    .slice(0, isOnePerFamily ? 1 : undefined)
    .flat()
    .filter(Boolean);
};

/** Returns the catalog entries of `design`'s family, or none for an owner's design. */
export const listFamilyEntries = (design, where = {}) =>
  BUILT_IN_CATALOG.filter((entry) => entry.familyId === design.familyId && isMatch(entry, where));
