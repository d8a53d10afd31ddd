import { pathText } from '@lineside/core/project/problems.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';

const MOST_SHOWN = 20;

/** Each problem of a project file: its place in words, its cause, and its path in the file. */
export default function ProblemList({ problems }) {
    const { t } = useTranslation('projects');
    const errorText = useErrorText();
    return (
        <Card title={t('problems', { count: problems.length })}>
            {problems.slice(0, MOST_SHOWN).map(({ path, place, error }, index) => (
                <View key={index} accessible style={[styles.problem, index > 0 && styles.divided]}>
                    {place.length > 0 && (
                        <AppText preset="button">
                            {place.map(({ item, name }) => t(`places.${item}`, { name })).join(' › ')}
                        </AppText>
                    )}
                    <AppText>{errorText(error)}</AppText>
                    {path.length > 0 && (
                        <AppText preset="mono" color={COLORS.secondary}>
                            {pathText(path)}
                        </AppText>
                    )}
                </View>
            ))}
            {problems.length > MOST_SHOWN && (
                <AppText color={COLORS.secondary} style={styles.divided}>
                    {t('moreProblems', { shown: MOST_SHOWN })}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    problem: { gap: 4 },
    divided: { paddingTop: 16, borderTopWidth: 1, borderTopColor: COLORS.border },
});
