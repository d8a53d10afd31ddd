import { LinesideError } from '@lineside/core/errors.js';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
import { dateText } from '../../../utils/dateText';
import useAccount from '../../account/hooks/useAccount';
import useProject from '../../connections/hooks/useProject';
import GatewayProblem from '../../remote/components/GatewayProblem';
import { PROJECT_SOURCES } from '../services/projectSources';
import FetchProgress from './FetchProgress';
import ProjectOffer from './ProjectOffer';
import ProjectSummary from './ProjectSummary';

export default function ProjectImport({ connection }) {
    const { t, i18n } = useTranslation('projects');
    const errorText = useErrorText();
    const router = useRouter();
    const runtime = useRuntime();
    const installed = useProject(connection.id);
    const [offer, setOffer] = useState(null);
    const [percent, setPercent] = useState(0);
    const abortController = useRef(null);
    const { session } = useAccount();
    const isRemote = connection.mode === 'remote';
    const sourceText = (key) => t(`sources.${connection.mode}.${key}`);

    function handleOpen() {
        router.dismissTo(`/runner/${connection.id}`);
    }

    const loading = useAction(async () => {
        abortController.current = new AbortController();
        try {
            const loaded = await PROJECT_SOURCES[connection.mode](connection, runtime, {
                onProgress: (share) => setPercent(Math.round(share * 100)),
                signal: abortController.current.signal,
            });
            setOffer(loaded ?? offer);
        } catch (error) {
            // Install must not stay on offer for the file before the one that failed.
            setOffer(null);
            throw error;
        } finally {
            setPercent(0);
        }
    });

    // A gateway has one project, so there is nothing to choose. It is fetched at once, and again after a sign-in.
    const fetchUnasked = useEffectEvent(() => isRemote && loading.run());
    useEffect(() => {
        fetchUnasked();
    }, [session]);
    useEffect(() => () => abortController.current?.abort(), []);

    const installing = useAction(async () => {
        await runtime.connections.installProject(connection.id, offer.project);
        notificationAsync(NotificationFeedbackType.Success);
        setOffer(null);
        handleOpen();
    });

    const isFetching = isRemote && loading.isBusy;
    const isUpToDate = isRemote && installed && offer?.project?.checksum === installed.checksum;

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
            {isFetching && <FetchProgress percent={percent} />}
            {isUpToDate && <Banner tone="good" message={t('sources.remote.upToDate')} />}
            {offer && !isUpToDate && <ProjectOffer offer={offer} installed={installed} connection={connection} />}
            {installed && (
                <ProjectSummary
                    title={t('installed')}
                    project={installed}
                    note={t('installedAt', {
                        when: dateText(installed.installedAt, 'dateTime', i18n.language),
                    })}
                />
            )}
            {!offer && !installed && !isFetching && (
                <EmptyState icon={FileDown} title={t('none')} hint={sourceText('hint')} />
            )}
        </Page>
    );
}
