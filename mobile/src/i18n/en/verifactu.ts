export const verifactu = {};
