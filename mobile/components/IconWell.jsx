import { StyleSheet, View } from 'react-native';
import { COLORS, faded } from '../constants/colors';

/** An icon on a disc of its own colour. */
export default function IconWell({ icon: Icon, color = COLORS.accentText, size = 40 }) {
    return (
        <View style={[styles.well, { width: size, height: size, backgroundColor: faded(color, 0.12) }]}>
            <Icon size={size / 2} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    well: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
