export default {
  title: 'Staff',
  icon: 'people-outline',
  useSummary: () => null,
  Fields: () => null,
};
