import { Text } from 'react-native';
import { COLORS } from '../constants/colors';
import { TEXT_PRESETS } from '../utils/textPresets';

export default function AppText({ preset = 'body', color = COLORS.text, style, ...textProps }) {
    return <Text style={[TEXT_PRESETS[preset], { color }, style]} {...textProps} />;
}
