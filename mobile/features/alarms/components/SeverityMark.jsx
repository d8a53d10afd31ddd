import { StyleSheet, View } from 'react-native';
import { COLORS, faded, SEVERITY_COLORS } from '../../../constants/colors';
import { SEVERITY_ICONS } from '../utils/severityIcons';

const LOOKS = {
    activeUnacked: (color) => ({ fill: color, outline: color, ink: COLORS.onStatus }),
    clearedUnacked: (color) => ({ fill: 'transparent', outline: color, ink: color }),
    activeAcked: (color) => ({ fill: faded(color, 0.14), outline: 'transparent', ink: color }),
    closed: (color) => ({ fill: COLORS.softFill, outline: 'transparent', ink: faded(color, 0.7) }),
};

/** The icon and colour give the severity. The more an event still asks of a person, the stronger its disc. */
export default function SeverityMark({ event, size = 40 }) {
    const Icon = SEVERITY_ICONS[event.severity];
    const { fill, outline, ink } = LOOKS[event.state](SEVERITY_COLORS[event.severity]);
    return (
        <View style={[styles.mark, { width: size, height: size, backgroundColor: fill, borderColor: outline }]}>
            <Icon size={size / 2} color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { borderRadius: 999, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
