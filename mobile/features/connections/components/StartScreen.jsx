import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Page from '../../../components/Page';
import { COLORS } from '../../../constants/colors';
import ModeChoices from './ModeChoices';
import PlantDrawing from './PlantDrawing';

const ICON = require('../../../assets/icon.png');

export default function StartScreen() {
    const { t } = useTranslation('connections');
    return (
        <Page>
            <View style={styles.brand}>
                <Image source={ICON} style={styles.icon} />
                <AppText preset="cardTitle">{t('common:appName')}</AppText>
            </View>
            <PlantDrawing />
            <View style={styles.intro}>
                <AppText role="heading" preset="pageTitle">
                    {t('add')}
                </AppText>
                <AppText color={COLORS.secondary}>{t('start.intro')}</AppText>
            </View>
            <ModeChoices />
            <AppText preset="caption" color={COLORS.secondary} style={styles.privacy}>
                {t('start.privacy')}
            </AppText>
        </Page>
    );
}

const styles = StyleSheet.create({
    brand: { marginTop: 12, flexDirection: 'row', alignItems: 'center', gap: 10 },
    icon: { width: 36, height: 36, borderRadius: 10 },
    intro: { gap: 6 },
    privacy: { textAlign: 'center' },
});
