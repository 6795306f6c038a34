export default {
  title: 'Sponsor branding',
  icon: 'ribbon-outline',
  useSummary: () => null,
  Fields: () => null,
};
