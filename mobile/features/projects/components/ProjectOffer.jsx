import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import ProblemList from './ProblemList';
import ProjectSummary from './ProjectSummary';

function changeOf(installed, project) {
    if (project.checksum === installed.checksum) {
        return 'same';
    }
    return project.id === installed.id ? 'update' : 'other';
}

/** What a source brought: a project and what installing it would replace, or why it cannot be installed. */
export default function ProjectOffer({ offer, installed, connection }) {
    const { t } = useTranslation('projects');
    const { project, problems } = offer;
    const origin = offer.origin ?? t('sources.remote.origin');
    if (!project) {
        return (
            <>
                <Banner tone="error" title={t('refused', { origin })} message={installed && t('oldKept')} />
                <ProblemList problems={problems} />
            </>
        );
    }
    const change = installed && changeOf(installed, project);
    const fileHost = project.devices[0].host;
    const isForOtherHost = connection.mode === 'direct' && fileHost !== connection.host;
    return (
        <>
            <ProjectSummary title={t('ready')} project={project} note={origin} />
            {isForOtherHost && <Banner message={t('otherHost', { fileHost, host: connection.host })} />}
            {change && <Banner tone={change === 'other' ? 'warning' : 'info'} message={t(`changes.${change}`)} />}
        </>
    );
}
