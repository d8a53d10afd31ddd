import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import IconWell from '../../../components/IconWell';
import { COLORS } from '../../../constants/colors';

const COUNTED = ['screens', 'tags', 'alarms'];

export default function ProjectSummary({ title, project, note }) {
    const { t, i18n } = useTranslation('projects');
    return (
        <Card title={title}>
            <View style={styles.heading}>
                <IconWell icon={LayoutDashboard} size={48} />
                <View style={styles.names}>
                    <AppText preset="cardTitle" numberOfLines={3}>
                        {project.name}
                    </AppText>
                    <AppText preset="secondary" color={COLORS.secondary}>
                        {t('version', { version: project.version })}
                    </AppText>
                </View>
            </View>
            <Columns>
                {COUNTED.map((list) => {
                    const number = project[list].length.toLocaleString(i18n.language);
                    const noun = t(`counts.${list}`, { count: project[list].length });
                    return (
                        <View key={list} accessible aria-label={`${number} ${noun}`} style={styles.count}>
                            <AppText preset="cardTitle">{number}</AppText>
                            <AppText preset="caption" color={COLORS.secondary}>
                                {noun}
                            </AppText>
                        </View>
                    );
                })}
            </Columns>
            <AppText preset="secondary" color={COLORS.secondary}>
                {note}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    names: { flex: 1, gap: 2 },
    count: { paddingVertical: 12, alignItems: 'center', gap: 2, borderRadius: 16, backgroundColor: COLORS.softFill },
});
