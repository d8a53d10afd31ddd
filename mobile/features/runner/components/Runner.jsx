import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/Page';
import SubPageHeader from '../../../components/SubPageHeader';
import useConnection from '../../connections/hooks/useConnection';
import useLink from '../../connections/hooks/useLink';
import ProjectRunner from './ProjectRunner';

export default function Runner({ connectionId }) {
    const { t } = useTranslation('runner');
    const router = useRouter();
    const connection = useConnection(connectionId);
    const link = useLink(connectionId);
    const handleBack = () => router.dismissTo('/connections');

    if (connection && link) {
        // No open screen or question carries over to another machine or another project.
        const { checksum, installedAt } = link.project;
        const key = [connectionId, checksum, installedAt].join();
        return <ProjectRunner key={key} connection={connection} link={link} onBack={handleBack} />;
    }
    return (
        <Page header={<SubPageHeader title={connection?.name ?? t('common:appName')} onBack={handleBack} />}>
            {connection ? (
                <EmptyState
                    icon={FileDown}
                    title={t('empty.project')}
                    hint={t('empty.projectHint')}
                    actionLabel={t('empty.install')}
                    onAction={() => router.replace({ pathname: '/project-import', params: { connectionId } })}
                />
            ) : (
                <EmptyState
                    icon={Unplug}
                    title={t('empty.connection')}
                    hint={t('empty.connectionHint')}
                    actionLabel={t('empty.showConnections')}
                    onAction={handleBack}
                />
            )}
        </Page>
    );
}
