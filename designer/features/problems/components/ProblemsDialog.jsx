import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import PlaceList from '../../../components/PlaceList';
import useProject from '../../../hooks/useProject';
import { counted } from '../../../utils/words';
import { saveProject } from '../../files/services/saveProject';
import { hintsOf, problemsOf } from '../utils/problemsOf';

export default function ProblemsDialog({ onClose }) {
    const project = useProject();
    const problems = problemsOf(project);
    const hints = hintsOf(project);
    const hasProblems = problems.length > 0;

    function handleSave() {
        onClose();
        saveProject();
    }

    return (
        <Dialog
            title={hasProblems ? `${counted(problems.length, 'problem')} to mend` : 'No problems'}
            width={600}
            onClose={onClose}
            actions={
                <Button
                    label={hasProblems ? 'Save an unfinished copy' : 'Save'}
                    variant={hasProblems ? 'secondary' : 'primary'}
                    onClick={handleSave}
                />
            }
        >
            {hasProblems ? (
                <>
                    <p className="secondary">
                        The project cannot be installed until these are mended. Choose one to go there.
                    </p>
                    <PlaceList label="Problems" places={problems} onLeave={onClose} />
                </>
            ) : (
                <Banner tone="good" message="The project is ready to install." />
            )}
            {hints.length > 0 && (
                <>
                    <h3>Worth a look</h3>
                    <PlaceList label="Hints" places={hints} onLeave={onClose} />
                </>
            )}
        </Dialog>
    );
}
