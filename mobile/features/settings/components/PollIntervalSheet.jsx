import { MAX_POLL_MS, MIN_POLL_MS } from '@lineside/core/link/timing.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import Field from '../../../components/Field';
import Sheet from '../../../components/Sheet';
import useAction from '../../../hooks/useAction';
import useRuntime from '../../../hooks/useRuntime';
import { pollMsSchema } from '../../../services/settings';

const USUAL_INTERVALS_MS = [100, 250, 500, 1000, 2000, 5000];

export default function PollIntervalSheet({ pollMs, onClose }) {
    const { t } = useTranslation('settings');
    const { settings } = useRuntime();
    const [text, setText] = useState(String(pollMs));
    const [hasTried, setHasTried] = useState(false);
    const isValid = pollMsSchema.safeParse(Number(text)).success;
    const save = useAction(async () => {
        setHasTried(true);
        if (isValid) {
            await settings.change({ pollMs: Number(text) });
            onClose();
        }
    });

    return (
        <Sheet title={t('poll.title')} onClose={onClose}>
            <ChoiceField
                label={t('poll.usual')}
                options={USUAL_INTERVALS_MS.map((value) => ({ value, label: t('poll.amount', { pollMs: value }) }))}
                value={Number(text)}
                onChange={(value) => setText(String(value))}
            />
            <Field
                label={t('poll.field')}
                hint={t('poll.hint')}
                error={hasTried && !isValid ? t('poll.range', { min: MIN_POLL_MS, max: MAX_POLL_MS }) : null}
                inputMode="numeric"
                value={text}
                onChangeText={setText}
                onSubmitEditing={save.run}
            />
            {save.error && <Banner tone="error" title={t('notChanged')} message={t('errors:storageFailed')} />}
            <Button label={t('common:save')} isBusy={save.isBusy} onPress={save.run} />
        </Sheet>
    );
}
