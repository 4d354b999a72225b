import type {CustomTableLayout} from 'pdfmake/interfaces';
import {LIGHT_COLORS} from '../../constants/colors.ts';

// Lengths are in points.
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = 515;
export const BLOCK_GAP = 16;
export const CELL_PADDING = 6;
export const FONT_SIZES = {small: 8, body: 9, name: 11, title: 17};

/** Paper is white whatever the theme of the app. */
export const COLORS = LIGHT_COLORS;

/** Rules between rows if `ruleWidth` is positive, and none between columns. */
export function createTableLayout(ruleWidth: number, verticalPadding: number): CustomTableLayout {
  return {
    hLineWidth: ruleIndex => (ruleIndex === 0 ? 0 : ruleWidth),
    hLineColor: () => COLORS.divider,
    vLineWidth: () => 0,
    paddingLeft: () => CELL_PADDING,
    paddingRight: () => CELL_PADDING,
    paddingTop: () => verticalPadding,
    paddingBottom: () => verticalPadding,
  };
}
