export const PAPER_WIDTHS_MM = [58, 80] as const;

/** The ESC/POS character tables that hold Spanish letters. Only the first two have the euro sign. */
export const CODE_PAGES = ['cp858', 'windows1252', 'cp850', 'cp437'] as const;
