import { SECURITY_MODES } from '@lineside/core/protocols/opcua/options.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../../components/ChoiceField';
import FormField from '../../../../components/FormField';
import { COLORS } from '../../../../constants/colors';

export default function OpcuaFields() {
    const { t } = useTranslation('connections', { keyPrefix: 'opcua' });
    const { value: mode, onChange } = useController({ name: 'options.securityMode' }).field;
    return (
        <>
            <FormField
                name="options.endpointUrl"
                label={t('endpointUrl')}
                hint={t('endpointUrlHint')}
                keyboardType="url"
                isMono
            />
            <ChoiceField
                label={t('securityMode')}
                hint={t(`securityHints.${mode}`)}
                hintColor={mode === 'none' ? COLORS.warning : COLORS.secondary}
                options={SECURITY_MODES.map((value) => ({ value, label: t(`securityModes.${value}`) }))}
                value={mode}
                onChange={onChange}
            />
            <FormField name="login.user" label={t('user')} hint={t('userHint')} autoComplete="off" />
            <FormField
                name="login.password"
                label={t('password')}
                hint={t('passwordHint')}
                autoComplete="off"
                secureTextEntry
            />
        </>
    );
}
