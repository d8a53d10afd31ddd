import { useTranslation } from 'react-i18next';
import FormField from '../../../../components/FormField';
import { ADDRESS_KEYBOARD } from '../../../../constants/keyboards';

export default function AddressFields({ hostLabel, hostHint }) {
    const { t } = useTranslation('connections');
    return (
        <>
            <FormField name="host" label={hostLabel} hint={hostHint} keyboardType={ADDRESS_KEYBOARD} isMono />
            <FormField name="port" label={t('editor.port')} keyboardType="number-pad" isMono />
        </>
    );
}
