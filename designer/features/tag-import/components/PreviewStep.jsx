import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { edit } from '../../../services/projectStore';
import { goTo, showToast } from '../../../services/viewStore';
import { counted } from '../../../utils/words';
import useImportPlan from '../hooks/useImportPlan.js';
import { applyRows } from '../utils/planImport.js';
import EncodingField from './EncodingField';
import FileLine from './FileLine';
import PreviewTable from './PreviewTable';
import styles from './steps.module.css';
import TargetFields from './TargetFields';
import UnknownTypes from './UnknownTypes';

function summaryOf(rows) {
    if (rows.length === 0) {
        return 'Nothing would change.';
    }
    const updated = rows.filter(({ existing }) => existing).length;
    const writable = rows.filter(({ tag }) => tag.writable).length;
    const counts = Object.entries({ added: rows.length - updated, updated }).filter(([, count]) => count > 0);
    const changes = counts.map(([status, count]) => `${count.toLocaleString('en')} ${status}`).join(' and ');
    return `${changes}, ${writable === 0 ? 'none' : writable.toLocaleString('en')} writable.`;
}

export default function PreviewStep({ tagList, onBack, onClose }) {
    const { file, list, chooseEncoding } = tagList;
    const plan = useImportPlan(list);
    const { chosenRows, targets, obstacle } = plan;

    function handleImport() {
        if (edit((project) => applyRows(project, chosenRows))) {
            const hostless = chosenRows.find(({ device }) => !device.host)?.device;
            const nextStep = hostless ? ` Give ${hostless.name} its host under Devices.` : '';
            goTo({ page: 'tags' });
            showToast({
                tone: 'good',
                title: `Imported ${counted(chosenRows.length, 'tag')}`,
                message: summaryOf(chosenRows) + nextStep,
            });
            onClose();
        }
    }

    const actions = (
        <>
            <p role="status" className={styles.footnote}>
                {obstacle ? <span className={styles.wanted}>{obstacle}</span> : summaryOf(chosenRows)}
            </p>
            <Button label="Back" onClick={onBack} />
            <Button
                label={`Import ${counted(chosenRows.length, 'tag')}`}
                variant="primary"
                disabled={Boolean(obstacle) || chosenRows.length === 0}
                onClick={handleImport}
            />
        </>
    );

    return (
        <Dialog title="Import tags: preview" width={1340} actions={actions} onClose={onClose}>
            <FileLine tagList={tagList} />
            <div className={styles.preview}>
                <aside>
                    {targets.map((target) => (
                        <TargetFields
                            key={target.source.key}
                            target={target}
                            isOneOfSeveral={targets.length > 1}
                            wordOrderHint={list.format.wordOrderHint}
                            onChoose={(choice) => plan.chooseForSource(target.source, choice)}
                        />
                    ))}
                    {file.encoding && <EncodingField value={file.encoding} onChange={chooseEncoding} />}
                    {list.textToCheck && (
                        <Banner
                            tone="warning"
                            message={`If “${list.textToCheck}” is misspelt, choose another encoding.`}
                        />
                    )}
                    <UnknownTypes tagList={tagList} />
                    <p className={styles.advice}>
                        Only a writable tag can be bound to a switch, button or input. A box in the table’s header sets
                        every row that the search shows.
                    </p>
                </aside>
                <PreviewTable plan={plan} />
            </div>
        </Dialog>
    );
}
