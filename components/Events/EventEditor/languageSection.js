export default {
  title: 'Language',
  icon: 'language-outline',
  useSummary: () => null,
  Fields: () => null,
};
