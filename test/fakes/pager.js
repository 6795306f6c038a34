export const createPager = () => ({});
