import { useTranslation } from 'react-i18next';
import Dialog from './Dialog';

export default function DiscardDialog({ visible, onDiscard, onKeep }) {
    const { t } = useTranslation();
    return (
        <Dialog
            visible={visible}
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            isDestructive
            onConfirm={onDiscard}
            onCancel={onKeep}
        />
    );
}
