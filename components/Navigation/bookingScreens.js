export const BOOKING_SCREENS = {};
