export const modelRuntime = {};
