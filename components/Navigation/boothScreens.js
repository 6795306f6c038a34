import Printer from '../Printer';

export const BOOTH_SCREENS = { Printer };
