import { useState } from 'react';
import { LOW_SPACE_BYTES } from '../booth/deviceChecks';
import { useServices } from './ServicesContext';
import { useInterval } from './useInterval';

const POLL_INTERVAL_MS = 5000;

export const useFreeSpace = () => {
  const { fileSystem } = useServices();
  const [freeBytes, setFreeBytes] = useState(fileSystem.getFreeBytes);
  useInterval(() => setFreeBytes(fileSystem.getFreeBytes()), POLL_INTERVAL_MS);
  return { freeBytes, isLow: freeBytes < LOW_SPACE_BYTES };
};
