import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COLORS } from '../../../constants/colors';

export default function FactRow({ label, value, isMono = false }) {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <AppText color={COLORS.secondary}>{label}</AppText>
            <AppText preset={isMono ? 'mono' : 'body'} style={styles.value}>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        paddingVertical: 12,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: COLORS.border,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 16,
    },
    value: { flexShrink: 1 },
});
