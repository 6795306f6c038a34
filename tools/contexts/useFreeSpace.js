import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

const LOW_SPACE_BYTES = 1e9;
const POLL_INTERVAL_MS = 5000;

export const useFreeSpace = () => {
  const { fileSystem } = useServices();
  const [freeBytes, setFreeBytes] = useState(fileSystem.getFreeBytes);

  useEffect(() => {
    const timer = setInterval(() => setFreeBytes(fileSystem.getFreeBytes()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fileSystem]);

  return { freeBytes, isLow: freeBytes < LOW_SPACE_BYTES };
};
