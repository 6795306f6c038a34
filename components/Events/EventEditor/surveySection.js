export default {
  title: 'Survey',
  icon: 'clipboard-outline',
  useSummary: () => null,
  Fields: () => null,
};
