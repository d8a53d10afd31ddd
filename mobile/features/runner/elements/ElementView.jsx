import { systemClock } from '@lineside/core/clock.js';
import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import BarGaugeView from './BarGaugeView';
import { nameOf, noteOf, qualityOf } from './elementState';
import LabelView from './LabelView';
import LampView from './LampView';
import NavigationButtonView from './NavigationButtonView';
import NumericDisplayView from './NumericDisplayView';
import NumericInputView from './NumericInputView';
import PushButtonView from './PushButtonView';
import SwitchView from './SwitchView';
import TrendView from './TrendView';

const NONE = [];

const VIEWS = {
    label: LabelView,
    numericDisplay: NumericDisplayView,
    numericInput: NumericInputView,
    switch: SwitchView,
    pushButton: PushButtonView,
    lamp: LampView,
    barGauge: BarGaugeView,
    trend: TrendView,
    navigationButton: NavigationButtonView,
};

/**
 * Draws an element of any kind, `width` × `height` points large, from its props alone. The Runner and the designer
 * both draw with it.
 *
 * - `t` translates the `runner` wording, and `locale` writes the numbers.
 * - `scale` enlarges the type, for a screen that is shown above its design size.
 * - `alarms` are the tag's alarm definitions, `samples` a trend's, and `targetName` is a navigation button's screen.
 * - `now` is the wall time: a stale value's age counts up to it, and a trend ends at it.
 * - `onTap()` reports a tap. `onHold()` starts a hold, and returns the function that ends it.
 */
export default function ElementView({
    element,
    tag,
    tagValue,
    width,
    height,
    t,
    locale,
    scale = 1,
    alarms = NONE,
    samples = NONE,
    targetName = '',
    now = samples.at(-1)?.t ?? 0,
    isPending = false,
    isReadOnly = false,
    holdDelayMs = 0,
    clock = systemClock,
    onTap,
    onHold,
}) {
    const isNavigation = element.kind === 'navigationButton';
    const isControl = ELEMENT_KINDS[element.kind].writes;
    const quality = isNavigation ? 'good' : qualityOf(tagValue);
    const note = noteOf({
        quality,
        ageMs: now - tagValue?.timestamp,
        isPending,
        isReadOnly: isControl && isReadOnly,
        isCritical: isControl && element.critical,
        t,
    });
    const state = {
        name: isNavigation ? element.label || targetName : nameOf(element, tag),
        value: quality === 'bad' ? null : (tagValue?.value ?? null),
        quality,
        note,
        isPending,
        isControl,
        isOperable: isControl && quality === 'good' && !isReadOnly,
    };
    const given = { element, tag, alarms, samples, now, width, height, scale, t, locale };
    const KindView = VIEWS[element.kind];
    return <KindView view={{ ...given, ...state, holdDelayMs, clock, onTap, onHold }} />;
}
