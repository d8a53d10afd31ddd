import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import PlaceList from '../../../components/PlaceList';
import useProject from '../../../hooks/useProject';
import { counted } from '../../../utils/words';
import { problemsOf } from '../../problems/utils/problemsOf';

export default function OpenedDialog({ name, wasChanged, repairs, onClose }) {
    const problems = problemsOf(useProject());
    return (
        <Dialog
            title={`Opened ${name}`}
            width={600}
            onClose={onClose}
            actions={<Button label="Continue" variant="primary" onClick={onClose} />}
        >
            {wasChanged && (
                <Banner
                    tone="warning"
                    title="The checksum does not match"
                    message="The file was changed after it was saved. Check its addresses and limits before you save it again, since saving makes it fit to install."
                />
            )}
            {repairs.length > 0 && <Banner title="The file needed repairs" message={repairs.join(' ')} />}
            {problems.length > 0 && (
                <>
                    <h3>{counted(problems.length, 'problem')} to mend</h3>
                    <PlaceList label="Problems" places={problems} onLeave={onClose} />
                </>
            )}
        </Dialog>
    );
}
