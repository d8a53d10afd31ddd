import Diff from 'lucide-react-native/icons/diff';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Keypad from '../../../components/Keypad';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import Reading from '../elements/Reading';
import useSize from '../hooks/useSize';
import { decimalMarkOf, exactText, readEntry, withDigit, withOtherSign, withPoint } from '../utils/numberEntry';
import { valueText } from '../utils/valueText';

const NUMBER_SIZE = 40;
const NARROWEST_FIELD = { width: 200 };

function rangeText(wording) {
    const { min, max } = wording.element;
    const ends = Object.entries({ min, max }).filter(([, limit]) => limit !== undefined);
    if (ends.length === 0) {
        return '';
    }
    const blanks = Object.fromEntries(ends.map(([end, limit]) => [end, exactText(wording, limit)]));
    return wording.t(`entry.range.${ends.length === 2 ? 'both' : ends[0][0]}`, blanks);
}

/** Takes a new number. While there is a `refusal` it keeps what was typed, and sends nothing. */
export default function NumberEntry({ wording, tagValue, refusal, onSubmit }) {
    const { element, tag, t, locale } = wording;
    const errorText = useErrorText();
    const [typed, setTyped] = useState('');
    const [isRejected, setIsRejected] = useState(false);
    const [field, handleFieldLayout] = useSize(NARROWEST_FIELD);

    const entry = readEntry(element, tag, typed);
    const error = refusal ?? (isRejected ? entry.error : null);
    const isRounded = !entry.error && entry.value !== Number(typed);
    const hint = isRounded ? t('entry.rounded', { value: exactText(wording, entry.value) }) : rangeText(wording);
    const decimalMark = decimalMarkOf(locale);
    const shown = typed.replace('.', decimalMark);

    function edit(change) {
        setTyped(change);
        setIsRejected(false);
    }

    function handleSubmit() {
        if (entry.error) {
            notificationAsync(NotificationFeedbackType.Error);
            setIsRejected(true);
        } else {
            onSubmit(entry.value);
        }
    }

    return (
        <>
            <View style={styles.entry}>
                <AppText preset="secondary" color={COLORS.secondary}>
                    {t(refusal ? 'entry.last' : 'entry.current', { value: valueText(wording, tagValue.value) })}
                </AppText>
                <View style={[styles.field, error && styles.rejected]}>
                    <View
                        accessible
                        aria-label={t('entry.newValue')}
                        aria-valuetext={shown}
                        style={styles.number}
                        onLayout={handleFieldLayout}
                    >
                        {typed ? (
                            <Reading
                                text={shown}
                                unit={tag.unit}
                                color={COLORS.text}
                                width={field.width}
                                maxSize={NUMBER_SIZE}
                            />
                        ) : (
                            <AppText preset="row" color={COLORS.secondary}>
                                {t('entry.newValue')}
                            </AppText>
                        )}
                    </View>
                    {(element.min ?? -Infinity) < 0 && (
                        <IconButton icon={Diff} label={t('entry.sign')} onPress={() => edit(withOtherSign)} />
                    )}
                </View>
                <AppText
                    preset="secondary"
                    aria-live="polite"
                    color={error ? COLORS.error : COLORS.secondary}
                    style={styles.hint}
                >
                    {error ? errorText(error) : hint}
                </AppText>
            </View>
            <Keypad
                extraKey={{ text: decimalMark, label: t('entry.decimalMark'), onPress: () => edit(withPoint) }}
                onDigit={(digit) => edit((text) => withDigit(text, digit))}
                onDelete={() => edit((text) => text.slice(0, -1))}
            />
            <Button
                label={t(element.critical ? 'entry.continue' : 'entry.set')}
                disabled={refusal !== null}
                onPress={handleSubmit}
            />
        </>
    );
}

const styles = StyleSheet.create({
    entry: { gap: 6 },
    field: {
        height: 64,
        paddingStart: 16,
        paddingEnd: 8,
        borderRadius: 12,
        borderWidth: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderColor: COLORS.accent,
        backgroundColor: COLORS.softFill,
    },
    rejected: { borderColor: COLORS.error },
    number: { flex: 1 },
    hint: { minHeight: 19 },
});
