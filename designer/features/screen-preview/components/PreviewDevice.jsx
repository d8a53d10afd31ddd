import { isNumeric } from '@lineside/core/project/dataTypes.js';
import { fitScreen, needsList } from '@lineside/mobile/features/runner/utils/fitScreen';
import AppElement from '../../../components/AppElement';
import Banner from '../../../components/Banner';
import useFittingZoom from '../../../hooks/useFittingZoom';
import { drawableTag } from '../../screens/utils/sampleOf';
import styles from './preview.module.css';

const BEZEL = { width: 16, height: 56 };
const STALE_FOR_MS = 12000;

/** A screen as the app fits it to a device of this size. */
export default function PreviewDevice({ size, screen, drawn, quality, plant, operator }) {
    const { roomRef, fittingZoom } = useFittingZoom({
        width: size.width + BEZEL.width,
        height: size.height + BEZEL.height,
    });
    const designed = { ...screen, elements: drawn.map(({ element }) => element) };
    const fit = fitScreen(designed, size);

    function tagValueOf(tag) {
        const value = plant.values.get(tag?.id);
        if (value === undefined) {
            return undefined;
        }
        const isUnreadable = isNumeric(tag.dataType) && typeof value !== 'number';
        return { value, quality: isUnreadable ? 'bad' : quality, timestamp: plant.now - STALE_FOR_MS };
    }

    function renderElement(each) {
        const { element, alarms, targetName } = each;
        const { left, top, width, height } = fit.boxOf(element);
        const tag = drawableTag(element, each.tag);
        return (
            <div key={element.id} className={styles.placed} style={{ left, top }}>
                <AppElement
                    {...{ element, tag, alarms, targetName, width, height }}
                    tagValue={tagValueOf(tag)}
                    samples={element.kind === 'trend' ? plant.samplesOf(tag.id) : undefined}
                    now={plant.now}
                    scale={Math.max(1, fit.scale)}
                    onTap={() => operator.tap(each)}
                    onHold={() => operator.hold(each)}
                />
            </div>
        );
    }

    return (
        <div ref={roomRef} className={styles.room}>
            <div
                className={styles.device}
                style={{ width: size.width, height: size.height, scale: String(fittingZoom) }}
            >
                <div role="group" aria-label="Running screen" className={styles.fitted} style={{ width: fit.width }}>
                    {drawn.map(renderElement)}
                </div>
            </div>
            {needsList(designed, size) && (
                <div className={styles.note}>
                    <Banner
                        tone="warning"
                        message="Some elements get too small on this device, so the app opens the screen as a list."
                    />
                </div>
            )}
        </div>
    );
}
