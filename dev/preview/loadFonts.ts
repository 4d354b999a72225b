import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {FONTS} from '../../mobile/src/constants/fonts.ts';

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

export async function loadFonts(): Promise<void> {
  const fontUrls = import.meta.glob<string>('../../mobile/assets/fonts/*.ttf', {eager: true, import: 'default'});
  await Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.values(FONTS).map(family => loadFont(family, fontUrls[`../../mobile/assets/fonts/${family}.ttf`])),
  ]);
}
