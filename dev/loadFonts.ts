import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../src/ui/theme/typography';

const FONT_FILES = { 500: Figtree_500Medium, 600: Figtree_600SemiBold, 700: Figtree_700Bold };

/** Registers the family that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_FILES).map(async ([weight, file]) => {
      const fontFace = new FontFace(FONT_FAMILY, `url(${Asset.fromModule(file).uri})`, { weight });
      document.fonts.add(await fontFace.load());
    }),
  );
}
