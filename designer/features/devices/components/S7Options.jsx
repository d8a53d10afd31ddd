import Banner from '../../../components/Banner';
import Columns from '../../../components/Columns';
import Field from '../../../components/Field';
import FieldNote from '../../../components/FieldNote';
import NumberInput from '../../../components/NumberInput';
import { readTsap, writeTsap } from '../utils/tsapText';
import Presets from './Presets';

const NO_TSAPS = { localTsap: undefined, remoteTsap: undefined };
const PRESETS = {
    '1200/1500': { rack: 0, slot: 1, ...NO_TSAPS },
    '300/400': { rack: 0, slot: 2, ...NO_TSAPS },
    'LOGO!': { localTsap: 0x0100, remoteTsap: 0x0200 },
};
const TSAP_INPUT = { control: NumberInput, read: readTsap, write: writeTsap, isMono: true };

export default function S7Options({ option, onChange }) {
    return (
        <>
            <Presets presets={PRESETS} option={option} onChange={onChange} />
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
