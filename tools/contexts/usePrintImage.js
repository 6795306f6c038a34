import { findPrintImage } from '../printing/printImage';
import { useLiveQuery } from './useLiveQuery';

/** Returns the result of `findPrintImage`, or undefined while loading. */
export const usePrintImage = (captureId) =>
  useLiveQuery(['capture', 'asset'], captureId, (database) => findPrintImage(database, captureId))
    .data;
