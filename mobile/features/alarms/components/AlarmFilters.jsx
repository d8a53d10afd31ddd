import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import { GUTTER } from '../../../constants/layout';

const MOST_SEVERE_FIRST = ['critical', 'warning', 'info'];

function toggled(list, item) {
    return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

export default function AlarmFilters({ filter, onChange }) {
    const { t } = useTranslation('alarms');
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.chips}
        >
            <Chip
                label={t('list.unacknowledgedOnly')}
                isSelected={filter.isUnacknowledgedOnly}
                onPress={() => onChange({ ...filter, isUnacknowledgedOnly: !filter.isUnacknowledgedOnly })}
            />
            {MOST_SEVERE_FIRST.map((severity) => (
                <Chip
                    key={severity}
                    label={t(`severity.${severity}`)}
                    isSelected={filter.severities.includes(severity)}
                    onPress={() => onChange({ ...filter, severities: toggled(filter.severities, severity) })}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -GUTTER },
    chips: { paddingHorizontal: GUTTER, gap: 8 },
});
