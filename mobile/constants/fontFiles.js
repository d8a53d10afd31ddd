import { FONTS } from '../utils/textPresets';

export const FONT_FILES = {
    [FONTS.regular]: require('../assets/fonts/Sora-Regular.ttf'),
    [FONTS.medium]: require('../assets/fonts/Sora-Medium.ttf'),
    [FONTS.semibold]: require('../assets/fonts/Sora-SemiBold.ttf'),
    [FONTS.bold]: require('../assets/fonts/Sora-Bold.ttf'),
};
