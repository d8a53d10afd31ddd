import { useState } from 'react';
import useTagList from '../hooks/useTagList.js';
import EncodingStep from './EncodingStep';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';
import QuestionsStep from './QuestionsStep';

export default function ImportDialog({ onClose }) {
    const tagList = useTagList();
    const [step, setStep] = useState('file');
    const { list } = tagList;

    function showOpened(opened) {
        if (opened) {
            setStep(opened.isWaiting ? 'questions' : 'preview');
        }
    }

    if (tagList.needsEncoding) {
        return (
            <EncodingStep
                tagList={tagList}
                onBack={tagList.forget}
                onNext={(encoding) => tagList.chooseEncoding(encoding).then(showOpened)}
                onClose={onClose}
            />
        );
    }
    if (step === 'file' || !list) {
        return (
            <FileStep tagList={tagList} onFile={(picked) => tagList.open(picked).then(showOpened)} onClose={onClose} />
        );
    }
    if (step === 'questions' || list.isWaiting) {
        return (
            <QuestionsStep
                tagList={tagList}
                onBack={() => setStep('file')}
                onNext={() => setStep('preview')}
                onClose={onClose}
            />
        );
    }
    return (
        <PreviewStep
            tagList={tagList}
            onBack={() => setStep(list.questions.length > 0 ? 'questions' : 'file')}
            onClose={onClose}
        />
    );
}
