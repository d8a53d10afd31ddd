import { TONES } from '@lineside/mobile/constants/tones';
import useProject from '../../../hooks/useProject';
import { counted } from '../../../utils/words';
import { showProblems } from '../../files/services/fileCommands';
import { problemsOf } from '../utils/problemsOf';
import styles from './ProblemsChip.module.css';

function summaryOf(problems) {
    if (problems.length === 0) {
        return { ...TONES.good, text: 'No problems' };
    }
    // A project that only lacks its first device or tag has nothing wrong with it yet.
    const hasFaults = problems.some(({ field }) => field);
    return hasFaults
        ? { ...TONES.error, text: counted(problems.length, 'problem') }
        : { ...TONES.info, text: `${problems.length} to do` };
}

export default function ProblemsChip() {
    const { color, icon: Icon, text } = summaryOf(problemsOf(useProject()));
    return (
        <button type="button" className={styles.chip} style={{ color }} onClick={showProblems}>
            <Icon size={15} />
            {text}
        </button>
    );
}
