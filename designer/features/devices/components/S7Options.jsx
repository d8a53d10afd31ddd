import { formatTsap, parseTsap } from '@lineside/core/protocols/s7/tsapText.js';
import Banner from '../../../components/Banner';
import Columns from '../../../components/Columns';
import Field from '../../../components/Field';
import FieldNote from '../../../components/FieldNote';
import NumberInput from '../../../components/NumberInput';
import ControllerField from './ControllerField';

/** As in any number field, blank is undefined and other text stays text. */
function readTsap(text) {
    return parseTsap(text) ?? (text.trim() || undefined);
}

const TSAP_INPUT = { control: NumberInput, read: readTsap, write: formatTsap, isMono: true };

export default function S7Options({ option, onChange }) {
    return (
        <>
            <ControllerField protocol="s7" option={option} onChange={onChange} />
            <Columns>
                <Field {...option('rack')} control={NumberInput} />
                <Field {...option('slot')} control={NumberInput} />
            </Columns>
            <Columns>
                <Field {...option('localTsap')} {...TSAP_INPUT} />
                <Field {...option('remoteTsap')} {...TSAP_INPUT} />
            </Columns>
            <FieldNote hint="TSAPs are optional, and written as 02.00. They take the place of rack and slot." />
            <Banner message="An S7-1200 or S7-1500 must permit PUT/GET, and its data blocks must not be optimised." />
        </>
    );
}
