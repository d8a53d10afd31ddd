import { Text } from 'react-native';
import { COLORS } from '../constants/colors';
import { MAX_TEXT_SCALE, TEXT_PRESETS } from '../utils/textPresets';

export default function AppText({ preset = 'body', color = COLORS.text, style, ...textProps }) {
    return (
        <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[TEXT_PRESETS[preset], { color }, style]} {...textProps} />
    );
}
