import Banner from '../../../components/Banner';
import Field from '../../../components/Field';
import Select from '../../../components/Select';
import { choicesOf } from '../../../constants/choices';
import { ENCODINGS } from '../files/encodings.js';

const ENCODING_CHOICES = choicesOf(ENCODINGS);

/** Offered for a text file, which does not say what it is in. */
export default function EncodingField({ tagList: { file, list, chooseEncoding } }) {
    if (!(file.encoding in ENCODINGS)) {
        return null;
    }
    return (
        <>
            <Field
                label="Encoding"
                control={Select}
                options={ENCODING_CHOICES}
                value={file.encoding}
                onChange={chooseEncoding}
            />
            {list.textToCheck && (
                <Banner tone="warning" message={`If “${list.textToCheck}” is misspelt, choose another encoding.`} />
            )}
        </>
    );
}
