import { useTranslation } from 'react-i18next';
import Sheet from '../../../components/Sheet';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import useTagValue from '../../connections/hooks/useTagValue';
import { nameOf } from '../elements/elementState';
import { refusalOf } from '../utils/refusalOf';
import CriticalQuestion from './CriticalQuestion';
import NumberEntry from './NumberEntry';
import StateChoice from './StateChoice';

/** The questions before a command. They share one sheet, as iOS cannot open a second while the first is closing. */
export default function CommandSheet({ connection, index, kind, element, value, onRequest, onSend, onClose }) {
    const { t, i18n } = useTranslation('runner');
    const tag = index.tags.get(element.tagId);
    const tagValue = useTagValue(connection.id, tag.id);
    const refusal = refusalOf(useLinkStatus(connection.id), tagValue);
    const wording = { element, tag, t, locale: i18n.language };
    const machineNames = new Set([connection.name, index.devices.get(tag.deviceId).name]);
    const handleSubmit = (chosen) => onRequest(element, chosen);
    return (
        <Sheet title={nameOf(element, tag)} onClose={onClose}>
            {kind === 'number' && (
                <NumberEntry wording={wording} tagValue={tagValue} refusal={refusal} onSubmit={handleSubmit} />
            )}
            {kind === 'state' && <StateChoice wording={wording} onSubmit={handleSubmit} />}
            {kind === 'confirm' && (
                <CriticalQuestion
                    wording={wording}
                    machineName={[...machineNames].join(' · ')}
                    tagValue={tagValue}
                    value={value}
                    refusal={refusal}
                    onConfirm={() => onSend(element, value)}
                    onWithdraw={onClose}
                />
            )}
        </Sheet>
    );
}
