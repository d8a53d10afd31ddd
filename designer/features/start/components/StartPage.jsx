import Field from '../../../components/Field';
import useProject from '../../../hooks/useProject';
import { edit } from '../../../services/projectStore';
import { checkTitle } from '../../../utils/checks';
import { fieldsOf } from '../../../utils/fieldProps';
import { PROJECT_PLACE } from '../../../utils/places';
import SamplePhone from './SamplePhone';
import styles from './StartPage.module.css';
import Steps from './Steps';

export default function StartPage() {
    const project = useProject();
    const field = fieldsOf({ ...project, id: PROJECT_PLACE.id }, checkTitle(project).faults, (changes) =>
        edit((current) => ({ ...current, ...changes })),
    );
    return (
        <div className={styles.page}>
            <div className={styles.columns}>
                <div className={styles.main}>
                    <header>
                        <h1>From tag list to running screen</h1>
                        <p className="secondary">
                            Four steps, and no code. Your work stays in this browser until you save it as a file.
                        </p>
                    </header>
                    <div className={styles.title}>
                        <Field {...field('name')} label="Project name" />
                        <Field {...field('version')} />
                    </div>
                    <Steps project={project} />
                </div>
                <SamplePhone />
            </div>
        </div>
    );
}
