const OFFSET_SETTING = 'clockOffsetMs';
const MIN_CORRECTION_MS = 1000;

export const createServerClock = ({ api, settings }) => {
  const getOffset = () => settings.getValue(OFFSET_SETTING) ?? 0;
  return {
    getServerTime: () => new Date(Date.now() + getOffset()).toISOString(),

    /** Rejects when the server is unreachable. Ignores a difference that latency could explain. */
    synchronizeClock: async () => {
      const sentAt = Date.now();
      const { serverTime } = await api.health.getHealth();
      const latency = (Date.now() - sentAt) / 2;
      const offset = Math.round(Date.parse(serverTime) - sentAt - latency);
      if (Math.abs(offset - getOffset()) > latency + MIN_CORRECTION_MS) {
        await settings.setValue(OFFSET_SETTING, offset);
      }
    },
  };
};
