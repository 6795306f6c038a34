export const pager = {};
