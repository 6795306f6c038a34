// The rows of the event's audience switches, by field.
export const EVENT_SWITCHES = {
  galleryEnabled: {
    icon: 'images-outline',
    title: 'Online gallery',
    subtitle: 'Anyone with its link can browse and download the approved captures.',
  },
  autoApprove: {
    icon: 'checkmark-done-outline',
    title: 'Auto-approve',
    subtitle: 'When off, new captures stay hidden until you approve them.',
  },
  virtualEnabled: {
    icon: 'globe-outline',
    title: 'Virtual booth',
    subtitle: 'Guests take photos in their own browser while the event is scheduled or live.',
  },
};
