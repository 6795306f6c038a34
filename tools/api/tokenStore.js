const TOKENS_KEY = 'boothlight.tokens';

export const createTokenStore = (secureStore) => {
  let cachedTokens;
  return {
    getTokens: async () => {
      cachedTokens ??= JSON.parse(await secureStore.getItem(TOKENS_KEY));
      return cachedTokens;
    },
    setTokens: async (tokens) => {
      cachedTokens = tokens;
      await secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
    },
    clearTokens: async () => {
      await secureStore.removeItem(TOKENS_KEY);
      cachedTokens = null;
    },
  };
};
