/** Each name is both the file name (Android) and the PostScript name (iOS), so styles set no `fontWeight`. */
export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  wordmark: 'WixMadeforDisplay-SemiBold',
};

export const TEXT_VARIANTS = {
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20},
  medium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20},
  strong: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  title: {fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22},
  heading: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22},
  figure: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Content follows the system text size without limit. What cannot scroll stops here, to leave room for content. */
export const MAX_TEXT_SCALE = {tabBar: 1.15, topBar: 1.5, pinned: 2};
