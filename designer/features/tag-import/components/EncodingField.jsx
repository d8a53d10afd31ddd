import Field from '../../../components/Field';
import Select from '../../../components/Select';
import { choicesOf } from '../../../constants/choices';
import { ENCODINGS } from '../files/encodings.js';

const ENCODING_CHOICES = choicesOf(ENCODINGS);

export default function EncodingField(fieldProps) {
    return <Field label="Encoding" control={Select} options={ENCODING_CHOICES} {...fieldProps} />;
}
