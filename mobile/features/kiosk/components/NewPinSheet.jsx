import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '../../../components/Sheet';
import useRuntime from '../../../hooks/useRuntime';
import { PIN_DIGITS } from '../services/secrets';
import CurrentPinEntry from './CurrentPinEntry';
import DigitEntry from './DigitEntry';
import NewRecoveryCode from './NewRecoveryCode';

function NewPinEntry({ onChosen }) {
    const { t } = useTranslation('kiosk');
    const [firstEntry, setFirstEntry] = useState(null);

    async function handleRepeat(pin) {
        if (pin !== firstEntry) {
            setFirstEntry(null);
            return false;
        }
        await onChosen(pin);
        return true;
    }

    const step =
        firstEntry === null
            ? { prompt: t('newPin.choose', PIN_DIGITS), submitLabel: t('continue'), onSubmit: setFirstEntry }
            : { prompt: t('newPin.repeat'), submitLabel: t('newPin.save'), onSubmit: handleRepeat };
    return <DigitEntry refusal={t('newPin.mismatch')} {...step} />;
}

/** Asks for the PIN that it replaces, if any, then for the new one twice, and shows the recovery code. */
export default function NewPinSheet({ isChange, onClose }) {
    const { t } = useTranslation('kiosk');
    const { kiosk } = useRuntime();
    const [mayChoose, setMayChoose] = useState(!isChange);
    const [recoveryCode, setRecoveryCode] = useState(null);

    if (recoveryCode) {
        return (
            <Sheet title={t('newCode.title')} onClose={onClose}>
                <NewRecoveryCode code={recoveryCode} onDone={onClose} />
            </Sheet>
        );
    }
    return (
        <Sheet title={t(isChange ? 'change' : 'newPin.title')} onClose={onClose}>
            {mayChoose ? (
                <NewPinEntry onChosen={async (pin) => setRecoveryCode(await kiosk.setPin(pin))} />
            ) : (
                <CurrentPinEntry submitLabel={t('continue')} onAccepted={() => setMayChoose(true)} />
            )}
        </Sheet>
    );
}
