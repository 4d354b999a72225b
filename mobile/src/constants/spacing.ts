export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {field: 4, card: 8};
export const TOUCH_TARGET = 48;
export const TOP_BAR_HEIGHT = 52;
export const TWO_PANE_MIN_WIDTH = 840;
export const FORM_MAX_WIDTH = 720;
