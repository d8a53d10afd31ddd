import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import AppText from './AppText';
import IconWell from './IconWell';

/** `children` is the control at the row's end. With `onPress` the whole row is a button, and ends in a chevron. */
export default function SettingsRow({ icon, title, hint, isDestructive = false, onPress, children }) {
    const content = (
        <>
            <IconWell icon={icon} color={isDestructive ? COLORS.error : COLORS.accentText} />
            <View style={styles.text}>
                <AppText preset="row" color={isDestructive ? COLORS.error : COLORS.text}>
                    {title}
                </AppText>
                {Boolean(hint) && (
                    <AppText preset="caption" color={COLORS.secondary} style={styles.hint}>
                        {hint}
                    </AppText>
                )}
            </View>
            {children}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Pressable role="button" style={({ pressed }) => [styles.row, pressed && styles.pressed]} onPress={onPress}>
            {content}
            <ChevronRight size={20} color={COLORS.sectionLabel} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: 16, flexDirection: 'row', alignItems: 'center', gap: 14 },
    text: { flex: 1, gap: 2 },
    hint: { lineHeight: 17 },
    pressed: { opacity: 0.6 },
});
