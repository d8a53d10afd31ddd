import Banner from '../../../components/Banner';
import Field from '../../../components/Field';
import Select from '../../../components/Select';
import { choicesOf } from '../../../constants/choices';

const SECURITY_CHOICES = choicesOf({ signEncrypt: 'Sign and encrypt', sign: 'Sign only', none: 'None' });

export default function OpcuaOptions({ option }) {
    return (
        <>
            <Field {...option('securityMode')} control={Select} options={SECURITY_CHOICES} />
            <Field
                {...option('endpointUrl')}
                isMono
                hint="Only for a server whose URL has a path, as in opc.tcp://plc:4840/UA/Server."
            />
            <Field
                {...option('serverFingerprint')}
                isMono
                hint="Optional: the SHA-256 of its certificate, for the probe command. The app and the gateway ask a person to confirm it."
            />
            <Banner message="A project never holds a login. Enter the user and password on the phone or the gateway." />
        </>
    );
}
