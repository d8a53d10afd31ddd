import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';
import DigitEntry from './DigitEntry';

/** Opens the lock, by the PIN or by the recovery code. */
export default function UnlockSheet({ onClose }) {
    const { t } = useTranslation('kiosk');
    const { kiosk } = useRuntime();
    const showToast = useToast();
    const { triesLeft } = useStore(kiosk.store);
    const [kind, setKind] = useState('pin');
    const isPin = kind === 'pin';

    async function recover(code) {
        const isRight = await kiosk.recover(code);
        if (isRight) {
            showToast({ tone: 'warning', title: t('recovered.title'), message: t('recovered.message') });
        }
        return isRight;
    }

    return (
        <Sheet title={t(`${kind}.title`)} onClose={onClose}>
            <DigitEntry
                key={kind}
                kind={kind}
                prompt={t(`${kind}.prompt`)}
                refusal={t(`${kind}.wrong`, { count: triesLeft })}
                submitLabel={t('unlock')}
                onSubmit={isPin ? (pin) => kiosk.unlock(pin) : recover}
            >
                <Button
                    label={t(`${kind}.otherWay`)}
                    variant="secondary"
                    onPress={() => setKind(isPin ? 'recoveryCode' : 'pin')}
                />
            </DigitEntry>
        </Sheet>
    );
}
