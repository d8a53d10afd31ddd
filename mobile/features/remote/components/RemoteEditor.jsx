import { readFingerprint, testGateway } from '@lineside/core/remote/visits.js';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import useAction from '../../../hooks/useAction';
import useRuntime from '../../../hooks/useRuntime';
import useAccount from '../../account/hooks/useAccount';
import { signInHref } from '../../account/utils/signInLinks';
import EditorPage from '../../connections/components/editor/EditorPage';
import useTestResult from '../../connections/hooks/useTestResult';
import { testPastNetworkPrompt } from '../../connections/services/testPastNetworkPrompt';
import useRemoteForm from '../hooks/useRemoteForm';
import { gatewayAccess } from '../services/gatewayAccess';
import { suggestionSchema } from '../utils/remoteForm';
import FingerprintSheet from './FingerprintSheet';
import GatewayTestOutcome from './GatewayTestOutcome';
import RemoteFields from './RemoteFields';

/** `linkFields` are the parameters of the link that opened the editor. A new connection starts with a sign-in. */
export default function RemoteEditor({ connection, linkFields, onUnsavedChange }) {
    const { session } = useAccount();
    // Decided once: a session that ends later must not take typed text with it.
    const [needsSignIn] = useState(!connection && !session);
    if (needsSignIn) {
        const query = new URLSearchParams({ mode: 'remote', ...linkFields });
        return <Redirect href={signInHref(`/connection-editor?${query}`)} />;
    }
    const suggestion = suggestionSchema.parse(linkFields);
    return <RemoteForm connection={connection} suggestion={suggestion} onUnsavedChange={onUnsavedChange} />;
}

function RemoteForm({ connection, suggestion, onUnsavedChange }) {
    const runtime = useRuntime();
    const { connections, services } = runtime;
    const { form, checkWayIn } = useRemoteForm(connection, suggestion);
    const { testResult, runTest } = useTestResult(form);
    const [id] = useState(() => connection?.id ?? services.platform.crypto.randomUuid());
    const [savedId, setSavedId] = useState(null);
    const [question, setQuestion] = useState(null);

    function visit(errand, wayIn) {
        return testPastNetworkPrompt(() => errand(gatewayAccess(wayIn, runtime)), services.platform.clock);
    }

    async function askToConfirm(wayIn, { isSaving }) {
        const { fingerprint, error } = suggestion.fingerprint ? suggestion : await visit(readFingerprint, wayIn);
        if (error) {
            throw error;
        }
        setQuestion({ fingerprint, isSaving });
    }

    async function store(values) {
        if (!values.certFingerprint) {
            await askToConfirm(values, { isSaving: true });
            return;
        }
        const fields = { ...values, mode: 'remote', protocol: 'gateway' };
        await (connections.get(id) ? connections.edit(id, fields) : connections.add({ id, ...fields }));
        setSavedId(id);
    }

    const save = useAction(form.handleSubmit(store));
    const test = useAction(async () => {
        const wayIn = await checkWayIn();
        if (wayIn?.certFingerprint) {
            await runTest(() => visit(testGateway, wayIn));
        } else if (wayIn) {
            await askToConfirm(wayIn, { isSaving: false });
        }
    });

    function handleConfirm() {
        form.setValue('certFingerprint', question.fingerprint, { shouldDirty: true });
        setQuestion(null);
        (question.isSaving ? save : test).run();
    }

    const renderOutcome = (outcome) => (
        <GatewayTestOutcome {...outcome} onCompare={(fingerprint) => setQuestion({ fingerprint, hasChanged: true })} />
    );

    return (
        <FormProvider {...form}>
            <EditorPage
                isNew={!connection}
                test={test}
                testResult={testResult}
                renderOutcome={renderOutcome}
                save={save}
                savedId={savedId}
                onUnsavedChange={onUnsavedChange}
            >
                <RemoteFields />
            </EditorPage>
            {question && <FingerprintSheet {...question} onConfirm={handleConfirm} onClose={() => setQuestion(null)} />}
        </FormProvider>
    );
}
