import { createIppClient } from './ippClient';

export const PRINTER_SETTING = 'printer';
const SAVED_PRINTERS_SETTING = 'savedPrinters';

export const DEFAULT_ALIGNMENT = { scalePercent: 100, offsetXMm: 0, offsetYMm: 0 };

// `sheetsLeft` is null until the owner starts the paper counter.
const DEFAULT_PREFERENCES = { alignment: DEFAULT_ALIGNMENT, isCutEnabled: false, sheetsLeft: null };

/**
 * `printer` is `{kind, id, name, url}` with its capabilities, or null for no printer; `kind` is
 * "ipp" or "system". A printer that was selected before gets its preferences back.
 */
export const selectPrinter = async (settings, printer) => {
  const previousPrinter = settings.getValue(PRINTER_SETTING);
  const savedPrinters = {
    ...settings.getValue(SAVED_PRINTERS_SETTING),
    ...(previousPrinter && { [previousPrinter.id]: previousPrinter }),
  };
  await settings.setValue(SAVED_PRINTERS_SETTING, savedPrinters);
  await settings.setValue(
    PRINTER_SETTING,
    printer && { ...DEFAULT_PREFERENCES, ...savedPrinters[printer.id], ...printer },
  );
};

export const updatePrinter = (settings, fields) =>
  settings.setValue(PRINTER_SETTING, { ...settings.getValue(PRINTER_SETTING), ...fields });

export const countUsedSheets = async (settings, printerId, sheetCount) => {
  const printer = settings.getValue(PRINTER_SETTING);
  if (printer?.id === printerId && printer.sheetsLeft !== null) {
    await updatePrinter(settings, { sheetsLeft: Math.max(0, printer.sheetsLeft - sheetCount) });
  }
};

/** Queries the printer at `url`, and resolves to the value for `selectPrinter`. */
export const loadIppPrinter = async ({ fetch, url, name }) => {
  const description = await createIppClient({ fetch, url }).describePrinter();
  return { ...description, kind: 'ipp', url, name: name || description.name || 'Network printer' };
};
