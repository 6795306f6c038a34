export const createModelRuntime = () => ({});
