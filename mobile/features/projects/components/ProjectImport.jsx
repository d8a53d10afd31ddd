import { LinesideError } from '@lineside/core/errors.js';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/Page';
import SubPageHeader from '../../../components/SubPageHeader';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import useProject from '../../connections/hooks/useProject';
import { PROJECT_SOURCES } from '../services/projectSources';
import ProjectOffer from './ProjectOffer';
import ProjectSummary from './ProjectSummary';

const DATE_AND_TIME = { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };

export default function ProjectImport({ connection }) {
    const { t, i18n } = useTranslation('projects');
    const errorText = useErrorText();
    const router = useRouter();
    const runtime = useRuntime();
    const installed = useProject(connection.id);
    const [offer, setOffer] = useState(null);
    const sourceText = (key) => t(`sources.${connection.mode}.${key}`);

    function handleOpen() {
        router.dismissTo(`/runner/${connection.id}`);
    }

    const loading = useAction(async () => {
        try {
            const loaded = await PROJECT_SOURCES[connection.mode](connection, runtime);
            setOffer(loaded ?? offer);
        } catch (error) {
            // Install must not stay on offer for the file before the one that failed.
            setOffer(null);
            throw error;
        }
    });

    const installing = useAction(async () => {
        await runtime.connections.installProject(connection.id, offer.project);
        notificationAsync(NotificationFeedbackType.Success);
        setOffer(null);
        handleOpen();
    });

    const footer = (
        <>
            {installing.error && (
                <Banner tone="error" title={t('installFailed')} message={errorText(installing.error)} />
            )}
            <Columns>
                <Button
                    label={sourceText('load')}
                    variant={offer?.project || installed ? 'secondary' : 'primary'}
                    isBusy={loading.isBusy}
                    disabled={installing.isBusy}
                    onPress={loading.run}
                />
                {offer?.project ? (
                    <Button
                        label={t('install')}
                        isBusy={installing.isBusy}
                        disabled={loading.isBusy}
                        onPress={installing.run}
                    />
                ) : (
                    installed && <Button label={t('open')} onPress={handleOpen} />
                )}
            </Columns>
        </>
    );

    return (
        <Page header={<SubPageHeader title={t('title')} caption={connection.name} />} footer={footer}>
            {loading.error && (
                <Banner
                    tone="error"
                    title={sourceText('failed')}
                    message={
                        loading.error instanceof LinesideError ? errorText(loading.error) : sourceText('failedHint')
                    }
                />
            )}
            {offer && <ProjectOffer offer={offer} installed={installed} connection={connection} />}
            {installed && (
                <ProjectSummary
                    title={t('installed')}
                    project={installed}
                    note={t('installedAt', {
                        when: new Date(installed.installedAt).toLocaleString(i18n.language, DATE_AND_TIME),
                    })}
                />
            )}
            {!offer && !installed && <EmptyState icon={FileDown} title={t('none')} hint={sourceText('hint')} />}
        </Page>
    );
}
