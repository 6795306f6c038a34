export const useCompositionExport = () => {};
