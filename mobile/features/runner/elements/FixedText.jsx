import { Text } from 'react-native';
import { FONTS } from '../../../utils/textPresets';
import { LINE_HEIGHT } from './textFit';

/** Text that was sized to its box, so the system must not enlarge it. The list view enlarges the box instead. */
export default function FixedText({ size, lines = 1, font = FONTS.medium, color, style, ...textProps }) {
    return (
        <Text
            allowFontScaling={false}
            numberOfLines={lines}
            style={[{ fontFamily: font, fontSize: size, lineHeight: size * LINE_HEIGHT, color }, style]}
            {...textProps}
        />
    );
}
