import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';

/** iOS does not slant a loaded font, so italics are families of their own. */
export const ITALIC_FONT_FAMILIES = {
  regular: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold_Italic',
} as const;

/** Only lesson text uses them, so launch does not wait for them. */
export const ITALIC_FONT_ASSETS = {
  [ITALIC_FONT_FAMILIES.regular]: Inter_400Regular_Italic,
  [ITALIC_FONT_FAMILIES.semibold]: Inter_600SemiBold_Italic,
};
