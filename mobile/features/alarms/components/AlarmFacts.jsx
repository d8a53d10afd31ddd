import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COLORS } from '../../../constants/colors';
import { dateText } from '../../../utils/dateText';
import useLink from '../../connections/hooks/useLink';
import useTagValue from '../../connections/hooks/useTagValue';
import FactRow from '../../runner/components/FactRow';
import { amountText, isAboutDevice } from '../utils/alarmWords';

const NOT_YET = '–';

function ValueNow({ link, event }) {
    const { t, i18n } = useTranslation('alarms');
    const { value, quality } = useTagValue(event.connectionId, event.tagId);
    const tag = link.project.tags.find(({ id }) => id === event.tagId);

    useEffect(() => link.watch([tag.id]), [link, tag.id]);

    const text = quality === 'good' ? amountText(value, tag, i18n.language) : t('detail.notLive');
    return <FactRow label={t('facts.valueNow')} value={text} />;
}

function TagFacts({ event }) {
    const { t, i18n } = useTranslation('alarms');
    const link = useLink(event.connectionId);
    // An event outlives its tag when the project is updated.
    const hasTag = link?.project.tags.some(({ id }) => id === event.tagId);
    const amount = (value) => (value === null ? NOT_YET : amountText(value, event, i18n.language));
    return (
        <>
            <FactRow label={t('facts.tag')} value={event.tagName} />
            <FactRow
                label={t('facts.condition')}
                value={t(`condition.${event.condition}`, { limit: amount(event.threshold) })}
            />
            <FactRow label={t('facts.valueAtTrigger')} value={amount(event.valueAtTrigger)} />
            {hasTag && <ValueNow link={link} event={event} />}
        </>
    );
}

export default function AlarmFacts({ event }) {
    const { t, i18n } = useTranslation('alarms');
    const time = (epochMs) => (epochMs === null ? NOT_YET : dateText(epochMs, 'dateTime', i18n.language));
    return (
        <View style={styles.facts}>
            <AppText role="heading" preset="sectionLabel" color={COLORS.sectionLabel} style={styles.title}>
                {t('detail.facts')}
            </AppText>
            {isAboutDevice(event) ? (
                <FactRow label={t('facts.device')} value={event.tagName} />
            ) : (
                <TagFacts event={event} />
            )}
            <FactRow label={t('facts.raised')} value={time(event.raisedAt)} />
            {event.count > 1 && <FactRow label={t('facts.timesRaised')} value={event.count} />}
            <FactRow label={t('facts.cleared')} value={time(event.clearedAt)} />
            <FactRow label={t('facts.acknowledged')} value={time(event.ackedAt)} />
            <FactRow label={t('facts.acknowledgedBy')} value={event.ackedBy ?? NOT_YET} />
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { paddingHorizontal: 4 },
    title: { marginBottom: 10 },
});
