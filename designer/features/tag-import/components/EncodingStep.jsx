import { useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import EncodingField from './EncodingField';
import FileLine from './FileLine';

export default function EncodingStep({ tagList, onBack, onNext, onClose }) {
    const [encoding, setEncoding] = useState();
    const actions = (
        <>
            <Button label="Back" onClick={onBack} />
            <Button label="Continue" variant="primary" disabled={!encoding} onClick={() => onNext(encoding)} />
        </>
    );

    return (
        <Dialog title="Import tags: encoding" width={560} actions={actions} onClose={onClose}>
            <FileLine tagList={tagList} />
            <Banner tone="warning" message={tagList.refusal} />
            <EncodingField
                hint="Excel saves a plain CSV in the encoding of the PC’s language. English and German are Western European."
                value={encoding}
                onChange={setEncoding}
            />
        </Dialog>
    );
}
