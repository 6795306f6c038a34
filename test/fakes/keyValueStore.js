/** The part of AsyncStorage's interface that the app uses; also serves as the secure store. */
export const createKeyValueStore = () => {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    setItem: async (key, value) => values.set(key, value),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeItem: async (key) => values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
};
