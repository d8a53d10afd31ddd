import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Sheet from '../../../components/Sheet';
import useErrorText from '../../../hooks/useErrorText';
import useTagValue from '../../connections/hooks/useTagValue';
import { durationText, nameOf, qualityOf } from '../elements/elementState';
import { inkOf } from '../elements/surfaces';
import useWallTime from '../hooks/useWallTime';
import { valueText } from '../utils/valueText';
import FactRow from './FactRow';

/** All that a small element has no room for: its whole name and value, where that comes from, and why it is missing. */
export default function ValueSheet({ connectionId, index, element, onClose }) {
    const { t, i18n } = useTranslation('runner');
    const errorText = useErrorText();
    const tag = index.tags.get(element.tagId);
    const tagValue = useTagValue(connectionId, tag.id);
    const quality = qualityOf(tagValue);
    const now = useWallTime(quality === 'stale');
    return (
        <Sheet title={nameOf(element, tag)} onClose={onClose}>
            {tagValue.value !== null && (
                <AppText preset="pageTitle" color={inkOf({ quality })} style={styles.value}>
                    {valueText({ element, tag, t, locale: i18n.language }, tagValue.value)}
                </AppText>
            )}
            {quality === 'bad' && <Banner tone="warning" title={t('note.bad')} message={errorText(tagValue.error)} />}
            {quality === 'unread' && <Banner icon={Hourglass} title={t('note.unread')} />}
            {quality === 'stale' && (
                <Banner icon={Clock} title={t('note.stale', { age: durationText(now - tagValue.timestamp, t) })} />
            )}
            <View>
                <FactRow label={t('facts.tag')} value={tag.name} />
                <FactRow label={t('facts.address')} value={tag.address} isMono />
                <FactRow label={t('facts.device')} value={index.devices.get(tag.deviceId).name} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    value: { fontVariant: ['tabular-nums'] },
});
