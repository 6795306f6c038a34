import { useState } from 'react';
import { useAccount } from '../../tools/contexts/AccountContext';
import { getToday } from '../../tools/dates';

const SAMPLE_TITLE = 'Priya & Sam';

/** Returns the event that fills a design's name and date fields while it is edited. */
export const useSampleEvent = (name = SAMPLE_TITLE) => {
  const { timeZone } = useAccount();
  return useState(() => ({ name, date: getToday(timeZone) }))[0];
};
