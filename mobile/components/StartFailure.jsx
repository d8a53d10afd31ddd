import DatabaseZap from 'lucide-react-native/icons/database-zap';
import useI18n from '../hooks/useI18n';
import EmptyState from './EmptyState';

/** Shown in the phone's language, since the stored settings may be what could not be read. */
export default function StartFailure({ onRetry }) {
    const { t } = useI18n(null);
    return (
        <EmptyState
            icon={DatabaseZap}
            title={t('startFailed.title')}
            hint={t('startFailed.hint')}
            actionLabel={t('tryAgain')}
            onAction={onRetry}
        />
    );
}
