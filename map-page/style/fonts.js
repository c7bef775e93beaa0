// The bundler turns each font file into a URL. MapLibre rasterizes the glyphs itself.

import mediumFontUrl from '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf';
import boldFontUrl from '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf';

export const FONT_FACES = { text: mediumFontUrl, name: boldFontUrl };

export const TEXT_FONT = ['text'];
export const NAME_FONT = ['name'];
