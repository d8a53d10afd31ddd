import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import useSecondsUntil from '../hooks/useSecondsUntil';

export default function RetryCountdown({ retryAt, ...textProps }) {
    const { t } = useTranslation('runner');
    const seconds = useSecondsUntil(retryAt);
    return <AppText {...textProps}>{seconds > 0 ? t('status.retryIn', { seconds }) : t('status.trying')}</AppText>;
}
