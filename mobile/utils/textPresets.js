import { Platform } from 'react-native';

// Weight comes from the face's name: with fontWeight as well, Android falls back to the system font.
export const FONTS = {
    regular: 'Sora-Regular',
    medium: 'Sora-Medium',
    semibold: 'Sora-SemiBold',
    bold: 'Sora-Bold',
    mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

// WCAG asks for twice the size. iOS goes on to 3.6 times, at which one word is wider than a phone.
export const MAX_TEXT_SCALE = 2;

export const TEXT_PRESETS = {
    liveValue: { fontFamily: FONTS.semibold, fontSize: 52, fontVariant: ['tabular-nums'] },
    pageTitle: { fontFamily: FONTS.bold, fontSize: 32 },
    cardTitle: { fontFamily: FONTS.bold, fontSize: 20 },
    section: { fontFamily: FONTS.semibold, fontSize: 18 },
    row: { fontFamily: FONTS.medium, fontSize: 16 },
    button: { fontFamily: FONTS.semibold, fontSize: 15 },
    body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
    secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
    caption: { fontFamily: FONTS.regular, fontSize: 12 },
    sectionLabel: { fontFamily: FONTS.semibold, fontSize: 12, letterSpacing: 1.4, textTransform: 'uppercase' },
    mono: { fontFamily: FONTS.mono, fontSize: 13 },
};
