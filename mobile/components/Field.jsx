import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { FONTS, MAX_TEXT_SCALE } from '../utils/textPresets';
import AppText from './AppText';

/** A labelled text input. An `error` takes the place of the `hint`. */
export default function Field({ label, hint, error, isMono = false, style, onFocus, onBlur, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const note = error || hint;

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            <AppText style={styles.label}>{label}</AppText>
            <TextInput
                aria-label={label}
                accessibilityHint={note}
                autoCapitalize="none"
                autoCorrect={false}
                keyboardAppearance="dark"
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                placeholderTextColor={COLORS.secondary}
                selectionColor={COLORS.accentText}
                style={[styles.input, isMono && styles.mono, isFocused && styles.focused, error && styles.invalid]}
                onFocus={handleFocus}
                onBlur={handleBlur}
                {...inputProps}
            />
            {Boolean(note) && (
                <AppText
                    role={error ? 'alert' : undefined}
                    preset="secondary"
                    color={error ? COLORS.error : COLORS.secondary}
                >
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    label: { fontFamily: FONTS.medium },
    input: {
        minHeight: 56,
        paddingHorizontal: 16,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.softFill,
        color: COLORS.text,
        fontFamily: FONTS.regular,
        fontSize: 16,
    },
    mono: { fontFamily: FONTS.mono },
    focused: { borderColor: COLORS.accentText },
    invalid: { borderColor: COLORS.error },
});
