import useProject from '../../../hooks/useProject';
import useView from '../../../hooks/useView';
import { goTo } from '../../../services/viewStore';
import { problemsOf } from '../../problems/utils/problemsOf';
import styles from './Frame.module.css';

export default function Rail({ pages }) {
    const openPage = useView('page');
    const problems = problemsOf(useProject());
    return (
        <nav role="tablist" aria-orientation="vertical" className={styles.rail}>
            {Object.entries(pages).map(([page, { title, icon: Icon }]) => (
                <button
                    key={page}
                    type="button"
                    role="tab"
                    aria-selected={page === openPage}
                    onClick={() => goTo({ page })}
                >
                    <Icon size={22} />
                    {title}
                    {problems.some((problem) => problem.page === page && problem.field) && (
                        <span className={styles.dot} />
                    )}
                </button>
            ))}
        </nav>
    );
}
