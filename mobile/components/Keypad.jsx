import { selectionAsync } from 'expo-haptics';
import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';

const DIGIT_ROWS = ['123', '456', '789'];
const FULL = { keySize: 70, gap: 15 };
const COMPACT = { keySize: 56, gap: 8 };
const FULL_NEEDS_HEIGHT = 810;

function Key({ text, icon: Icon, label = text, size, disabled, onPress }) {
    function handlePress() {
        selectionAsync();
        onPress();
    }

    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [
                styles.key,
                { height: size },
                !Icon && styles.filled,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            onPress={handlePress}
        >
            {Icon ? (
                <Icon size={26} color={COLORS.text} />
            ) : (
                <AppText preset="row" maxFontSizeMultiplier={1.3} style={styles.text}>
                    {text}
                </AppText>
            )}
        </Pressable>
    );
}

/** Ten digits and delete. `extraKey` is `{ text, label, onPress }`, and fills the free place beside the 0. */
export default function Keypad({ extraKey, disabled = false, onDigit, onDelete }) {
    const { t } = useTranslation('runner');
    const { keySize, gap } = useWindowDimensions().height < FULL_NEEDS_HEIGHT ? COMPACT : FULL;
    const keyProps = { size: keySize, disabled };
    const digitKey = (digit) => <Key key={digit} text={digit} {...keyProps} onPress={() => onDigit(digit)} />;
    return (
        <View style={[styles.pad, { gap }]}>
            {DIGIT_ROWS.map((digits) => (
                <View key={digits} style={styles.row}>
                    {[...digits].map(digitKey)}
                </View>
            ))}
            <View style={styles.row}>
                {extraKey ? <Key {...extraKey} {...keyProps} /> : <View style={styles.key} />}
                {digitKey('0')}
                <Key icon={Delete} label={t('keypad.delete')} {...keyProps} onPress={onDelete} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pad: { alignSelf: 'center' },
    row: { flexDirection: 'row', gap: FULL.gap },
    key: { width: FULL.keySize, borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
    filled: { backgroundColor: COLORS.strongFill },
    text: { fontFamily: FONTS.regular, fontSize: 26 },
    pressed: { backgroundColor: COLORS.accent },
    disabled: { opacity: 0.4 },
});
