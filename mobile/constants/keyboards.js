import { Platform } from 'react-native';

/** Digits, dots and commas at hand, letters within reach, and no suggestions. */
export const ADDRESS_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'visible-password' });
