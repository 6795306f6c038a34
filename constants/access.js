const OWNER_ONLY = ['owner'];
const EVERY_ROLE = ['owner', 'operator'];

// A screen that is not listed is for the owner only. The server enforces the same limits.
const ROLES_BY_SCREEN = {
  Home: EVERY_ROLE,
  Events: EVERY_ROLE,
  EventDetail: EVERY_ROLE,
  ReadyCheck: EVERY_ROLE,
  Printer: EVERY_ROLE,
  PrinterAlignment: EVERY_ROLE,
  PrintQueue: EVERY_ROLE,
  Slideshow: EVERY_ROLE,
  Sync: EVERY_ROLE,
  Storage: EVERY_ROLE,
  Settings: EVERY_ROLE,
  ChangePassword: EVERY_ROLE,
  Help: EVERY_ROLE,
  HelpGuide: EVERY_ROLE,
  SupportForm: EVERY_ROLE,
  More: EVERY_ROLE,
};

export const isScreenAllowed = (screenName, role) =>
  (ROLES_BY_SCREEN[screenName] ?? OWNER_ONLY).includes(role);
