import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import { COLORS } from '../../../constants/colors';
import SettingsSection from './SettingsSection';

const TOPICS = ['collected', 'device', 'remote', 'crashes'];

export default function PrivacySection() {
    const { t } = useTranslation('settings');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SettingsSection title={t('privacy.section')}>
                <SettingsRow
                    icon={ShieldCheck}
                    title={t('privacy.title')}
                    hint={t('privacy.hint')}
                    onPress={() => setIsOpen(true)}
                />
            </SettingsSection>
            <Sheet visible={isOpen} title={t('privacy.title')} onClose={() => setIsOpen(false)}>
                {TOPICS.map((topic) => (
                    <View key={topic} style={styles.topic}>
                        <AppText role="heading" preset="button">
                            {t(`privacy.${topic}.title`)}
                        </AppText>
                        <AppText color={COLORS.secondary}>{t(`privacy.${topic}.text`)}</AppText>
                    </View>
                ))}
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    topic: { gap: 4 },
});
