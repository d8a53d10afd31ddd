import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Keypad from '../../../components/Keypad';
import { COLORS } from '../../../constants/colors';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import useSecondsUntil from '../../runner/hooks/useSecondsUntil';
import { PIN_DIGITS, RECOVERY_CODE_DIGITS } from '../services/secrets';
import PinDots from './PinDots';
import RecoveryCode from './RecoveryCode';

const KINDS = {
    pin: { ...PIN_DIGITS, Display: PinDots },
    recoveryCode: { min: RECOVERY_CODE_DIGITS, max: RECOVERY_CODE_DIGITS, Display: RecoveryCode },
};

/**
 * Takes a PIN or a recovery code. If `onSubmit(digits)` resolves with false, `refusal` takes the place of the
 * `prompt`. `children` is a second button.
 */
export default function DigitEntry({ kind = 'pin', prompt, refusal, submitLabel, onSubmit, children }) {
    const { t } = useTranslation('kiosk');
    const errorText = useErrorText();
    const blockedUntil = useStore(useRuntime().kiosk.store, (state) => state.blockedUntil);
    const seconds = useSecondsUntil(blockedUntil);
    const [digits, setDigits] = useState('');
    const [wasRefused, setWasRefused] = useState(false);
    const { min, max, Display } = KINDS[kind];
    const isBlocked = blockedUntil !== null;

    const submit = useAction(async () => {
        setWasRefused(false);
        const isRefused = (await onSubmit(digits)) === false;
        setDigits('');
        if (isRefused) {
            setWasRefused(true);
            notificationAsync(NotificationFeedbackType.Error);
        }
    });

    // The refusal that began a block is old news once the block ends.
    if (isBlocked && wasRefused) {
        setWasRefused(false);
    }

    function problemText() {
        if (isBlocked) {
            return t('blocked', { seconds });
        }
        if (submit.error) {
            return errorText(submit.error);
        }
        return wasRefused ? refusal : null;
    }

    const problem = problemText();
    return (
        <>
            <View style={styles.display}>
                <Display digits={digits} />
                <AppText
                    aria-live={isBlocked ? 'off' : 'polite'}
                    color={problem ? COLORS.error : COLORS.secondary}
                    style={styles.note}
                >
                    {problem ?? prompt}
                </AppText>
            </View>
            <Keypad
                disabled={isBlocked || submit.isBusy}
                onDigit={(digit) => setDigits((typed) => (typed + digit).slice(0, max))}
                onDelete={() => setDigits((typed) => typed.slice(0, -1))}
            />
            <Columns>
                {children}
                <Button
                    label={submitLabel}
                    disabled={isBlocked || digits.length < min}
                    isBusy={submit.isBusy}
                    onPress={submit.run}
                />
            </Columns>
        </>
    );
}

const styles = StyleSheet.create({
    display: { alignItems: 'center', gap: 4 },
    // Room for two lines, so that the keys stay where they are when the text changes.
    note: { minHeight: 42, maxWidth: 340, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
