export const paid = {};
