import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useServices from '../../../hooks/useServices';
import useTagValue from '../../connections/hooks/useTagValue';
import { qualityOf } from '../elements/elementState';
import ElementView from '../elements/ElementView';
import useWallTime from '../hooks/useWallTime';

/** An element that follows its own tag, so that a change renders it alone. */
export default memo(function LiveElement({
    connectionId,
    link,
    index,
    element,
    isPending,
    onTap,
    onHold,
    ...viewProps
}) {
    const { t, i18n } = useTranslation('runner');
    const { clock } = useServices().platform;
    const { tagId } = element;
    const tagValue = useTagValue(connectionId, tagId);
    const isTrend = element.kind === 'trend';
    const now = useWallTime(isTrend || qualityOf(tagValue) === 'stale');
    const samples = useMemo(
        () => (isTrend ? link.trendOf(tagId).filter((sample) => sample.t <= now) : undefined),
        [isTrend, link, now, tagId],
    );

    function handleTap() {
        if (!isPending) {
            onTap(element, tagValue);
        }
    }

    return (
        <ElementView
            element={element}
            tag={index.tags.get(tagId)}
            tagValue={tagValue}
            alarms={index.alarmsByTagId.get(tagId)}
            samples={samples}
            targetName={index.screens.get(element.targetScreenId)?.name}
            now={now}
            t={t}
            locale={i18n.language}
            clock={clock}
            isPending={isPending}
            onTap={handleTap}
            onHold={() => onHold(element)}
            {...viewProps}
        />
    );
});
