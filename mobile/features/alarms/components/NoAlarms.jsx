import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';

const ICONS = {
    allWell: CircleCheck,
    unknown: EyeOff,
    filtered: ListFilter,
    noHistory: ScrollText,
    nothingWatched: Bell,
};

export default function NoAlarms({ reason, onClearFilter }) {
    const { t } = useTranslation('alarms');
    return (
        <EmptyState
            icon={ICONS[reason]}
            title={t(`empty.${reason}.title`)}
            hint={t(`empty.${reason}.hint`)}
            actionLabel={t('empty.filtered.action')}
            onAction={reason === 'filtered' ? onClearFilter : undefined}
        />
    );
}
