import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';

/** The relay leads to the right gateway, but something with another key answers at its host. */
export default function WrongHostBanner({ style }) {
    const { t } = useTranslation('remote');
    return <Banner tone="warning" icon={ShieldAlert} title={t('mismatch')} message={t('wrongHost')} style={style} />;
}
