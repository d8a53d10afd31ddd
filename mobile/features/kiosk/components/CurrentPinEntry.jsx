import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';
import DigitEntry from './DigitEntry';

/** Asks for the PIN before it is changed or removed. */
export default function CurrentPinEntry({ submitLabel, onAccepted }) {
    const { t } = useTranslation('kiosk');
    const { kiosk } = useRuntime();
    const { triesLeft } = useStore(kiosk.store);

    async function handleSubmit(pin) {
        const isRight = await kiosk.checkPin(pin);
        if (isRight) {
            await onAccepted();
        }
        return isRight;
    }

    return (
        <DigitEntry
            prompt={t('pin.current')}
            refusal={t('pin.wrong', { count: triesLeft })}
            submitLabel={submitLabel}
            onSubmit={handleSubmit}
        />
    );
}
