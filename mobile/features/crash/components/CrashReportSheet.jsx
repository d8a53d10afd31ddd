import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Sheet from '../../../components/Sheet';
import { COLORS } from '../../../constants/colors';
import useAction from '../../../hooks/useAction';
import useRuntime from '../../../hooks/useRuntime';

/** Shows the whole report, so that a person knows what they share. */
export default function CrashReportSheet({ title, report, onClose }) {
    const { t } = useTranslation('crash');
    const { crashes } = useRuntime();
    const share = useAction(() => crashes.share());

    function handleDelete() {
        onClose();
        crashes.deleteReport();
    }

    return (
        <Sheet title={title ?? t('report.title')} onClose={onClose}>
            <AppText color={COLORS.secondary}>{t('report.contents')}</AppText>
            <ScrollView nestedScrollEnabled style={styles.report}>
                <AppText preset="mono" style={styles.text}>
                    {report.text}
                </AppText>
            </ScrollView>
            {share.error && <Banner tone="error" message={t('common:shareFailed')} />}
            <Columns>
                <Button label={t('common:delete')} variant="secondary" onPress={handleDelete} />
                <Button label={t('report.share')} icon={Share} isBusy={share.isBusy} onPress={share.run} />
            </Columns>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    report: { maxHeight: 220, borderRadius: 12, backgroundColor: COLORS.softFill },
    text: { padding: 14, fontSize: 12, lineHeight: 18 },
});
