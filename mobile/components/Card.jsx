import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import AppText from './AppText';

/** A group of fields or rows, under an optional section label. */
export default function Card({ title, style, children }) {
    return (
        <View style={styles.section}>
            {title && (
                <AppText role="heading" preset="sectionLabel" color={COLORS.sectionLabel} style={styles.title}>
                    {title}
                </AppText>
            )}
            <View style={[styles.card, style]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10 },
    title: { marginStart: 4 },
    card: {
        padding: 18,
        gap: 16,
        borderRadius: 24,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.faintFill,
    },
});
