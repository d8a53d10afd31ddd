import { useStore } from 'zustand';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { saveProject } from '../../files/services/saveProject';
import { sessionStore } from '../services/workSession';

export default function AutosaveBanner() {
    const failure = useStore(sessionStore, (session) => session.failure);
    return (
        failure && (
            <Banner
                tone="error"
                title="This browser is not keeping your work"
                message={`Its storage is full or blocked (${failure.name}). Save a file before you close or reload this tab.`}
            >
                <Button label="Save a file now" onClick={saveProject} />
            </Banner>
        )
    );
}
