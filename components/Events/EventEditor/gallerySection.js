export default {
  title: 'Gallery and virtual booth',
  icon: 'images-outline',
  useSummary: () => null,
  Fields: () => null,
};
