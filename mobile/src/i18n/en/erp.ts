export const erp = {};
