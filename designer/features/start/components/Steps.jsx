import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useStore } from 'zustand';
import Button from '../../../components/Button';
import { hasUnsavedWork, projectStore } from '../../../services/projectStore';
import { goTo } from '../../../services/viewStore';
import { saveOrShowProblems } from '../../files/services/fileCommands';
import { problemsOf } from '../../problems/utils/problemsOf';
import ImportTagsButton from '../../tag-import/components/ImportTagsButton';
import styles from './StartPage.module.css';

function PageButton({ page, ...buttonProps }) {
    return <Button onClick={() => goTo({ page })} {...buttonProps} />;
}

const STEPS = [
    {
        title: 'Bring in your tags',
        hint: 'As exported from TIA Portal, Studio 5000 or Kepware, or a vendor’s Modbus map.',
        isDone: ({ project }) => project.tags.length > 0,
        aside: <PageButton page="tags" label="Type them" variant="plain" />,
        renderAction: (variant) => <ImportTagsButton variant={variant} />,
    },
    {
        title: 'Say where the PLC is',
        hint: 'Its address, and how it speaks Modbus, S7, EtherNet/IP or OPC UA.',
        isDone: ({ problems }) => !problems.some(({ page }) => page === 'devices'),
        renderAction: (variant) => <PageButton page="devices" label="Set up the device" variant={variant} />,
    },
    {
        title: 'Make a screen',
        hint: 'Tick some tags, and each gets a fitting element. Then arrange them as you like.',
        isDone: ({ project }) => project.screens.some(({ elements }) => elements.length > 0),
        aside: <PageButton page="screens" label="Draw it" variant="plain" />,
        renderAction: (variant) => <PageButton page="tags" label="Choose tags" variant={variant} />,
    },
    {
        title: 'Run it',
        hint: 'Save the file, copy it to the phone, and import it in the Lineside app.',
        isDone: ({ problems, isUnsaved }) => problems.length === 0 && !isUnsaved,
        aside: <PageButton page="preview" label="Try it here" variant="plain" />,
        renderAction: (variant) => <Button label="Save the file" variant={variant} onClick={saveOrShowProblems} />,
    },
];

/** The way through a project. Each step ticks itself off, and the first one left stands out. */
export default function Steps({ project }) {
    const progress = { project, problems: problemsOf(project), isUnsaved: useStore(projectStore, hasUnsavedWork) };
    const next = STEPS.find((step) => !step.isDone(progress));
    return (
        <ol className={styles.steps}>
            {STEPS.map((step, index) => (
                <li key={step.title} aria-current={step === next && 'step'} className={styles.step}>
                    <span className={clsx(styles.number, step.isDone(progress) && styles.done)}>
                        {step.isDone(progress) ? <Check size={17} aria-label="Done" /> : index + 1}
                    </span>
                    <div className={styles.words}>
                        <h3>{step.title}</h3>
                        <p className="secondary">{step.hint}</p>
                    </div>
                    {step.aside}
                    <div className={styles.action}>{step.renderAction(step === next ? 'primary' : 'secondary')}</div>
                </li>
            ))}
        </ol>
    );
}
