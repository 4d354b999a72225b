import {TEXT_VARIANTS, type TextVariant} from '../../constants/fonts.ts';

/** The width of a Roboto digit relative to the font size. The average letter is slightly narrower. */
const CHARACTER_WIDTH_RATIO = 0.57;

/** Estimates the largest text scale at which the longest word of `text` fits in `lineWidth`. */
export function getFittingScale(text: string, variant: TextVariant, lineWidth: number): number {
  const longestWordLength = text.split(/[ \n]/).reduce((length, word) => Math.max(length, word.length), 1);
  return lineWidth / (longestWordLength * CHARACTER_WIDTH_RATIO * TEXT_VARIANTS[variant].fontSize);
}
