import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useLinkStatus from '../hooks/useLinkStatus';

/** Names the buttons that the machine may still see as pressed. */
export default function OwedReleasesBanner({ connectionId }) {
    const { t } = useTranslation('connections');
    const { owedReleases } = useLinkStatus(connectionId);
    if (owedReleases.length === 0) {
        return null;
    }
    const buttons = owedReleases.map(({ label }) => label).join(', ');
    return <Banner tone="warning" message={t('list.owedReleases', { buttons })} />;
}
