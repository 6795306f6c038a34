export const GUEST_SOURCES = {
  booth: 'Booth',
  station: 'Sharing station',
  virtual: 'Virtual booth',
};
