import { LinesideError } from '@lineside/core/errors.js';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useEffectEvent, useState } from 'react';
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
import useAccount from '../../account/hooks/useAccount';
import useProject from '../../connections/hooks/useProject';
import GatewayProblem from '../../remote/components/GatewayProblem';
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
    const [percent, setPercent] = useState(null);
    const { session } = useAccount();
    const sourceText = (key) => t(`sources.${connection.mode}.${key}`);

    function handleOpen() {
        router.dismissTo(`/runner/${connection.id}`);
    }

    const loading = useAction(async () => {
        try {
            const loaded = await PROJECT_SOURCES[connection.mode](connection, runtime, (share) =>
                setPercent(Math.round(share * 100)),
            );
            setOffer(loaded ?? offer);
        } catch (error) {
            // Install must not stay on offer for the file before the one that failed.
            setOffer(null);
            throw error;
        } finally {
            setPercent(null);
        }
    });

    // A gateway has one project, so there is nothing to choose. It is fetched at once, and again after a sign-in.
    const fetchUnasked = useEffectEvent(() => connection.mode === 'remote' && loading.run());
    useEffect(() => {
        fetchUnasked();
    }, [session]);

    const installing = useAction(async () => {
        await runtime.connections.installProject(connection.id, offer.project);
        notificationAsync(NotificationFeedbackType.Success);
        setOffer(null);
        handleOpen();
    });

    const isUpToDate = connection.mode === 'remote' && installed && offer?.project?.checksum === installed.checksum;

    const footer = (
        <>
            {installing.error && (
                <Banner tone="error" title={t('installFailed')} message={errorText(installing.error)} />
            )}
            <Columns>
                <Button
                    label={percent === null ? sourceText('load') : t('progress', { percent })}
                    variant={offer?.project || installed ? 'secondary' : 'primary'}
                    isBusy={loading.isBusy}
                    disabled={installing.isBusy}
                    onPress={loading.run}
                />
                {offer?.project && !isUpToDate ? (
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
            {loading.error instanceof LinesideError ? (
                <GatewayProblem error={loading.error} plainTitle={sourceText('failed')} />
            ) : (
                loading.error && <Banner tone="error" title={sourceText('failed')} message={sourceText('failedHint')} />
            )}
            {isUpToDate && <Banner tone="good" message={t('sources.remote.upToDate')} />}
            {offer && !isUpToDate && <ProjectOffer offer={offer} installed={installed} connection={connection} />}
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
