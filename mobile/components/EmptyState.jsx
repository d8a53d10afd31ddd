import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import AppText from './AppText';
import Button from './Button';
import IconWell from './IconWell';

export default function EmptyState({ icon, title, hint, actionLabel, onAction }) {
    return (
        <View style={styles.state}>
            <IconWell icon={icon} color={COLORS.sectionLabel} size={64} />
            <AppText role="heading" preset="row" style={[styles.text, styles.title]}>
                {title}
            </AppText>
            {Boolean(hint) && (
                <AppText preset="secondary" color={COLORS.secondary} style={styles.text}>
                    {hint}
                </AppText>
            )}
            {onAction && <Button label={actionLabel} style={styles.action} onPress={onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 6 },
    title: { marginTop: 10 },
    text: { maxWidth: 320, textAlign: 'center' },
    action: { marginTop: 14, paddingHorizontal: 24 },
});
