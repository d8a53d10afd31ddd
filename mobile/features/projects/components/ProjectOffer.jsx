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
export default function ProjectOffer({ offer: { origin, project, problems }, installed }) {
    const { t } = useTranslation('projects');
    if (!project) {
        return (
            <>
                <Banner tone="error" title={t('refused', { origin })} message={installed && t('oldKept')} />
                <ProblemList problems={problems} />
            </>
        );
    }
    const change = installed && changeOf(installed, project);
    return (
        <>
            <ProjectSummary title={t('ready')} project={project} note={origin} />
            {change && <Banner tone={change === 'other' ? 'warning' : 'info'} message={t(`changes.${change}`)} />}
        </>
    );
}
