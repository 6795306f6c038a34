import { createEmitter } from './emitter';

/** One user's settings on this device. They are never synced. */
export const openDeviceSettings = async (keyValueStore, userId) => {
  const keyPrefix = `boothlight/${userId}/settings/`;
  const emitter = createEmitter();
  const values = new Map();
  for (const key of await keyValueStore.getAllKeys()) {
    if (key.startsWith(keyPrefix)) {
      values.set(key, JSON.parse(await keyValueStore.getItem(key)));
    }
  }

  return {
    subscribe: emitter.subscribe,
    getValue: (name) => values.get(keyPrefix + name) ?? null,
    setValue: async (name, value) => {
      values.set(keyPrefix + name, value);
      emitter.emit();
      await keyValueStore.setItem(keyPrefix + name, JSON.stringify(value));
    },
  };
};
