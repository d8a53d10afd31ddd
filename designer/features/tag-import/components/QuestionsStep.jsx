import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Dialog from '../../../components/Dialog';
import Field from '../../../components/Field';
import Select from '../../../components/Select';
import { counted } from '../../../utils/words';
import EncodingField from './EncodingField';
import FileLine from './FileLine';
import styles from './steps.module.css';

function ColumnMatch({ question: { label, options, answer }, onAnswer }) {
    const samples = options.find(({ value }) => value === answer)?.samples ?? [];
    return (
        <div className={styles.match}>
            <span>{label}</span>
            <Select label={`${label} column`} options={options} value={answer} onChange={onAnswer} />
            {answer === undefined ? (
                <span className={styles.wanted}>Which column is this?</span>
            ) : (
                <span className="secondary oneLine">{samples.join(' · ')}</span>
            )}
        </div>
    );
}

function Question({ question: { label, options, answer, isOptional }, onAnswer }) {
    if (options[0].hint) {
        return <Choices label={label} options={options} value={answer} onChange={onAnswer} />;
    }
    const hint = isOptional && answer === undefined ? 'Without an answer, those rows are skipped.' : undefined;
    return <Field label={label} hint={hint} control={Select} options={options} value={answer} onChange={onAnswer} />;
}

export default function QuestionsStep({ tagList, onBack, onNext, onClose }) {
    const { file, list, chooseEncoding } = tagList;
    const { questions, isWaiting } = list;
    const columns = questions.filter(({ isColumn }) => isColumn);
    const openCount = questions.filter(({ isOpen }) => isOpen).length;

    function renderQuestion(question) {
        const Control = question.isColumn ? ColumnMatch : Question;
        return (
            <Control key={question.id} question={question} onAnswer={(value) => tagList.answer(question.id, value)} />
        );
    }

    const actions = (
        <>
            <p role="status" className={styles.footnote}>
                {isWaiting && `${counted(openCount, 'answer')} still needed`}
            </p>
            <Button label="Back" onClick={onBack} />
            <Button label="Show preview" variant="primary" disabled={isWaiting} onClick={onNext} />
        </>
    );

    return (
        <Dialog
            title="Import tags: how to read the file"
            width={columns.length > 0 ? 1120 : 560}
            actions={actions}
            onClose={onClose}
        >
            <FileLine tagList={tagList} />
            <div className={styles.questions}>
                <section>
                    {questions.filter(({ id }) => id === 'sheet').map(renderQuestion)}
                    {columns.length > 0 && file.encoding && (
                        <EncodingField value={file.encoding} onChange={chooseEncoding} />
                    )}
                    {columns.length > 0 && (
                        <div className={styles.matches}>
                            <div className={`${styles.match} sectionLabel`}>
                                <span>Field</span>
                                <span>Column</span>
                                <span>First values</span>
                            </div>
                            {columns.map(renderQuestion)}
                        </div>
                    )}
                </section>
                <section>
                    {questions.filter(({ id, isColumn }) => id !== 'sheet' && !isColumn).map(renderQuestion)}
                </section>
            </div>
        </Dialog>
    );
}
