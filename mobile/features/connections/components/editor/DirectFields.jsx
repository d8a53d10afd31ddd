import { PRESETS, usesTsaps } from '@lineside/core/protocols/presets.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import ChoiceField from '../../../../components/ChoiceField';
import Columns from '../../../../components/Columns';
import FormField from '../../../../components/FormField';
import { ADDRESS_KEYBOARD } from '../../../../constants/keyboards';
import { optionTexts } from '../../utils/directForm';
import AddressFields from './AddressFields';
import CertificateRows from './CertificateRows';
import OpcuaFields from './OpcuaFields';

const PROTOCOL_OPTIONS = Object.entries(PROTOCOLS).map(([value, { name }]) => ({ value, label: name }));
const FIELDS_BY_PROTOCOL = { modbus: ModbusFields, s7: S7Fields, logix: LogixFields, opcua: OpcuaFields };

export default function DirectFields({ isProtocolFixed }) {
    const { t } = useTranslation('connections');
    const { getValues, setValue, clearErrors } = useFormContext();
    const [protocol, preset] = useWatch({ name: ['protocol', 'preset'] });
    const ProtocolFields = FIELDS_BY_PROTOCOL[protocol];

    function set(name, value) {
        setValue(name, value, { shouldDirty: true });
        clearErrors(name);
    }

    function applyPreset({ id = null, options = {} } = {}) {
        set('preset', id);
        optionTexts(options).forEach(([option, text]) => set(`options.${option}`, text));
    }

    function handleProtocol(chosen) {
        const hasOwnPort = !['', String(PROTOCOLS[protocol].defaultPort)].includes(getValues('port'));
        if (!hasOwnPort) {
            set('port', String(PROTOCOLS[chosen].defaultPort));
        }
        set('protocol', chosen);
        applyPreset(PRESETS[chosen][0]);
    }

    return (
        <>
            <Card title={t('editor.device')}>
                <ChoiceField
                    label={t('editor.protocol')}
                    hint={isProtocolFixed && t('editor.protocolFixed')}
                    options={PROTOCOL_OPTIONS.filter(({ value }) => !isProtocolFixed || value === protocol)}
                    value={protocol}
                    onChange={handleProtocol}
                />
                <AddressFields hostLabel={t('editor.host')} hostHint={t('editor.hostHint')} />
            </Card>
            <Card title={PROTOCOLS[protocol].name}>
                {PRESETS[protocol].length > 0 && (
                    <ChoiceField
                        label={t('editor.controller')}
                        hint={preset && t(`presetHints.${preset}`)}
                        options={PRESETS[protocol].map(({ id, name }) => ({ value: id, label: name }))}
                        value={preset}
                        onChange={(chosen) => applyPreset(PRESETS[protocol].find(({ id }) => id === chosen))}
                    />
                )}
                <ProtocolFields preset={preset} />
            </Card>
            {protocol === 'opcua' && <CertificateRows />}
        </>
    );
}

function NumberField(props) {
    return <FormField keyboardType="number-pad" isMono {...props} />;
}

function ModbusFields() {
    const { t } = useTranslation('connections');
    return <NumberField name="options.unitId" label={t('modbus.unitId')} hint={t('modbus.unitIdHint')} />;
}

function S7Fields({ preset }) {
    const { t } = useTranslation('connections');
    if (usesTsaps(preset)) {
        return (
            <Columns>
                <FormField name="options.localTsap" label={t('s7.localTsap')} keyboardType={ADDRESS_KEYBOARD} isMono />
                <FormField
                    name="options.remoteTsap"
                    label={t('s7.remoteTsap')}
                    keyboardType={ADDRESS_KEYBOARD}
                    isMono
                />
            </Columns>
        );
    }
    return (
        <Columns>
            <NumberField name="options.rack" label={t('s7.rack')} />
            <NumberField name="options.slot" label={t('s7.slot')} />
        </Columns>
    );
}

function LogixFields() {
    const { t } = useTranslation('connections');
    return (
        <FormField
            name="options.path"
            label={t('logix.path')}
            hint={t('logix.pathHint')}
            keyboardType={ADDRESS_KEYBOARD}
            isMono
        />
    );
}
