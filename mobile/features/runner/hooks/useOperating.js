import { refused } from '@lineside/core/link/outcomes.js';
import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';
import { isOnAt } from '../elements/elementState';
import { refusalOf } from '../utils/refusalOf';
import useCommands from './useCommands';

/**
 * The way from a touch to a command, by the questions in between.
 *
 * `sheet` is the one sheet that is open, as `{ kind, element, value }`, or null. It closes when the Runner is left,
 * and when a command fails, so that the next is not given on the strength of it.
 */
export default function useOperating({ link, index, onOpenScreen }) {
    const { t } = useTranslation('runner');
    const { taps } = useRuntime();
    const showToast = useToast();
    const [sheet, setSheet] = useState(null);
    const closeSheet = useCallback(() => setSheet(null), []);
    const { pending, send, reportFailure } = useCommands({ link, index, onFailure: closeSheet });

    useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

    const sendNow = useCallback(
        (element, value) => {
            closeSheet();
            if (taps.takeCommand(element)) {
                send(element, value);
            }
        },
        [closeSheet, send, taps],
    );

    const request = useCallback(
        (element, value) => {
            // The first half of a double tap may have opened the sheet that this comes from.
            if (taps.isSecondTouch()) {
                return;
            }
            if (element.critical) {
                setSheet({ kind: 'confirm', element, value });
            } else {
                sendNow(element, value);
            }
        },
        [sendNow, taps],
    );

    const operate = useCallback(
        (element, shown) => {
            const refusal = refusalOf(link.status, shown);
            if (refusal) {
                reportFailure(element, refused(refusal));
            } else if (element.kind === 'numericInput') {
                setSheet({ kind: 'number', element });
            } else if (element.kind === 'switch') {
                const isOn = isOnAt(element, index.tags.get(element.tagId), shown.value);
                if (isOn === null) {
                    setSheet({ kind: 'state', element });
                } else {
                    request(element, isOn ? element.offValue : element.onValue);
                }
            } else if (element.action === 'hold') {
                showToast({ tone: 'info', title: t('hint.hold') });
            } else {
                request(element, element.onValue);
            }
        },
        [index, link, reportFailure, request, showToast, t],
    );

    /** `shown` is the tag value that the operator was looking at, which is what a tap on a switch answers. */
    const tap = useCallback(
        (element, shown) => {
            if (taps.isSecondTouch() || taps.isMisaimed()) {
                return;
            }
            if (element.kind === 'navigationButton') {
                onOpenScreen(element.targetScreenId);
            } else if (ELEMENT_KINDS[element.kind].writes) {
                operate(element, shown);
            } else {
                setSheet({ kind: 'value', element });
            }
        },
        [onOpenScreen, operate, taps],
    );

    const hold = useCallback(
        (element) => {
            if (!taps.isMisaimed()) {
                send(element);
            }
            return () => link.release(element.id);
        },
        [link, send, taps],
    );

    return { sheet, openSheet: setSheet, closeSheet, pending, tap, hold, request, sendNow };
}
