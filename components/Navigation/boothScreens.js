import Printer from '../Printer';
import PrinterAlignment from '../Printer/PrinterAlignment';
import PrintQueue from '../Printer/PrintQueue';
import ReadyCheck from '../ReadyCheck';

export const BOOTH_SCREENS = { Printer, PrinterAlignment, PrintQueue, ReadyCheck };
