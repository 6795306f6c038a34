import { IPP } from './ippTransport';

const MEDIA_4X6 = 'na_index-4x6_4x6in';
// Lengths are hundredths of a millimetre.
const BORDERLESS_4X6 = {
  'media-size': { 'x-dimension': 10160, 'y-dimension': 15240 },
  'media-top-margin': 0,
  'media-bottom-margin': 0,
  'media-left-margin': 0,
  'media-right-margin': 0,
};

// Dye-sublimation drivers list the centre cut as a media size, such as "w288h432-div2".
const CUT_MEDIA_PATTERN = /288.*432.*div-?2|2x6.*_4x6in$/;
const TRIM_FINISHING = 11;

// ipp-encoder has no collection type, so a collection is written as its RFC 8010 parts.
const COLLECTION_TAGS = { begin: 0x34, end: 0x37, memberName: 0x4a };

const encodeCollection = (name, members) => [
  { tag: COLLECTION_TAGS.begin, name, value: '' },
  ...Object.entries(members).flatMap(([memberName, value]) => [
    { tag: COLLECTION_TAGS.memberName, name: '', value: memberName },
    ...(Number.isInteger(value)
      ? [{ tag: IPP.INTEGER, name: '', value }]
      : encodeCollection('', value)),
  ]),
  { tag: COLLECTION_TAGS.end, name: '', value: '' },
];

export const MEDIA_ATTRIBUTE_NAMES = [
  'media-supported',
  'media-top-margin-supported',
  'finishings-supported',
];

const findCutOption = (attributes) => {
  const media = attributes['media-supported']?.find((name) => CUT_MEDIA_PATTERN.test(name));
  if (media) {
    return { media };
  }
  const canTrim = attributes['finishings-supported']?.includes(TRIM_FINISHING);
  return canTrim ? { finishing: TRIM_FINISHING } : null;
};

/** `cutOption` is `{media}`, `{finishing}` or null. */
export const readMediaCapabilities = (attributes) => ({
  isBorderless: attributes['media-top-margin-supported']?.includes(0) ?? false,
  cutOption: findCutOption(attributes),
});

export const buildJobAttributes = ({ copies, isBorderless, cutOption }) => [
  { tag: IPP.INTEGER, name: 'copies', value: copies },
  { tag: IPP.KEYWORD, name: 'print-scaling', value: 'fill' },
  ...(isBorderless && !cutOption?.media
    ? encodeCollection('media-col', BORDERLESS_4X6)
    : [{ tag: IPP.KEYWORD, name: 'media', value: cutOption?.media ?? MEDIA_4X6 }]),
  ...(cutOption?.finishing
    ? [{ tag: IPP.ENUM, name: 'finishings', value: cutOption.finishing }]
    : []),
];
