import { asksToConfirmServer } from '@lineside/core/protocols/opcua/errors.js';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../../components/Banner';
import useAction from '../../../../hooks/useAction';
import useRuntime from '../../../../hooks/useRuntime';
import useDirectForm from '../../hooks/useDirectForm';
import useTestResult from '../../hooks/useTestResult';
import { testDirect } from '../../services/testDirect';
import { connectionFieldsOf, needsServerCertificate } from '../../utils/directForm';
import CertificateSheet from './CertificateSheet';
import DirectFields from './DirectFields';
import EditorPage from './EditorPage';

export default function DirectEditor({ connection, onUnsavedChange }) {
    const { t } = useTranslation('connections');
    const runtime = useRuntime();
    const { connections, deviceLogins, services } = runtime;
    const { form, checkWayIn, isLoginUnreadable } = useDirectForm(connection);
    const { testResult, runTest } = useTestResult(form);
    const [id] = useState(() => connection?.id ?? services.platform.crypto.randomUuid());
    const [savedId, setSavedId] = useState(null);
    const [question, setQuestion] = useState(null);

    /** Says whether the test ended in a question about the server's certificate. */
    async function testAndAsk(wayIn, { isSaving }) {
        const { error } = await runTest(() => testDirect(wayIn, connection, runtime));
        const mustAsk = error !== null && asksToConfirmServer(error);
        if (mustAsk) {
            setQuestion({ error, isSaving });
        }
        return mustAsk;
    }

    async function store(values) {
        // A server that cannot be reached now does not stop the save. Its link waits until the certificate is confirmed.
        const isUnconfirmed = needsServerCertificate(values) && !values.options.serverFingerprint;
        if (isUnconfirmed && (await testAndAsk(values, { isSaving: true }))) {
            return;
        }
        const fields = connectionFieldsOf(values);
        await deviceLogins.save(id, values.login);
        await (connections.get(id) ? connections.edit(id, fields) : connections.add({ id, ...fields }));
        setSavedId(id);
    }

    const save = useAction(form.handleSubmit(store));
    const test = useAction(async () => {
        const wayIn = await checkWayIn();
        if (wayIn) {
            await testAndAsk(wayIn, { isSaving: false });
        }
    });

    function handleTrust() {
        form.setValue('options.serverFingerprint', question.error.details.fingerprint, { shouldDirty: true });
        setQuestion(null);
        const interrupted = question.isSaving ? save : test;
        interrupted.run();
    }

    return (
        <FormProvider {...form}>
            <EditorPage
                isNew={!connection}
                test={test}
                testResult={question ? null : testResult}
                save={save}
                savedId={savedId}
                onUnsavedChange={onUnsavedChange}
            >
                {isLoginUnreadable && <Banner tone="warning" message={t('opcua.loginUnreadable')} />}
                <DirectFields isProtocolFixed={Boolean(connection?.projectId)} />
            </EditorPage>
            {question && (
                <CertificateSheet
                    certificate={question.error.details}
                    hasChanged={question.error.code === 'opcuaServerChanged'}
                    onTrust={handleTrust}
                    onClose={() => setQuestion(null)}
                />
            )}
        </FormProvider>
    );
}
