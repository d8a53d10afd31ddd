import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconWell from '../../../components/IconWell';
import { COLORS } from '../../../constants/colors';

export default function FetchProgress({ percent }) {
    const { t } = useTranslation('projects');
    const title = t('sources.remote.fetching');
    return (
        <Card>
            <View aria-hidden style={styles.heading}>
                <IconWell icon={FileDown} size={48} />
                <AppText preset="row" style={styles.title}>
                    {title}
                </AppText>
                <AppText color={COLORS.secondary} style={styles.percent}>
                    {t('progress', { percent })}
                </AppText>
            </View>
            <View
                accessible
                role="progressbar"
                aria-label={title}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={styles.track}
            >
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    title: { flex: 1 },
    percent: { fontVariant: ['tabular-nums'] },
    track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: COLORS.strongFill },
    fill: { height: '100%', backgroundColor: COLORS.accent },
});
