import { rawOfValue, valueOfRaw } from '@lineside/core/project/scaling.js';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Shield from 'lucide-react-native/icons/shield';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconWell from '../../../components/IconWell';
import SlideToConfirm from '../../../components/SlideToConfirm';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import useServices from '../../../hooks/useServices';
import useToast from '../../../hooks/useToast';
import { clamp, emsOf } from '../elements/textFit';
import useSecondsUntil from '../hooks/useSecondsUntil';
import { valueText } from '../utils/valueText';

const WITHDRAW_AFTER_MS = 10000;
const NARROWEST_SIDE = 110;

function Side({ caption, text, color }) {
    const fontSize = clamp(NARROWEST_SIDE / emsOf(text), 12, 30);
    return (
        <View style={styles.side}>
            <AppText preset="sectionLabel" color={COLORS.sectionLabel}>
                {caption}
            </AppText>
            <AppText preset="liveValue" color={color} allowFontScaling={false} style={[styles.value, { fontSize }]}>
                {text}
            </AppText>
        </View>
    );
}

/** Asks before a critical command. It withdraws itself after ten seconds, and as soon as there is a `refusal`. */
export default function CriticalQuestion({ wording, machineName, tagValue, value, refusal, onConfirm, onWithdraw }) {
    const { tag, t } = wording;
    const { clock } = useServices().platform;
    const showToast = useToast();
    const errorText = useErrorText();
    const [deadline] = useState(() => clock.now() + WITHDRAW_AFTER_MS);
    const seconds = useSecondsUntil(deadline);
    const hasExpired = seconds === 0;
    const from = valueText(wording, tagValue.value);
    const to = valueText(wording, valueOfRaw(tag, rawOfValue(tag, value)));

    useEffect(() => {
        if (refusal || hasExpired) {
            const message = refusal ? errorText(refusal) : t('confirm.expired');
            showToast({ tone: 'warning', title: t('outcome.refused'), message });
            onWithdraw();
        }
    }, [errorText, hasExpired, onWithdraw, refusal, showToast, t]);

    function handleConfirm() {
        // The timer that withdraws the question can run late.
        if (clock.now() < deadline) {
            onConfirm();
        }
    }

    return (
        <>
            <View style={styles.machine}>
                <IconWell icon={Shield} color={COLORS.accentText} />
                <View style={styles.machineName}>
                    <AppText preset="secondary" color={COLORS.secondary}>
                        {t('confirm.machine')}
                    </AppText>
                    <AppText preset="row">{machineName}</AppText>
                </View>
            </View>
            <View accessible aria-label={t('confirm.change', { from, to })} style={styles.change}>
                <Side caption={t('confirm.now')} text={from} color={COLORS.text} />
                <ArrowRight size={24} color={COLORS.sectionLabel} />
                <Side caption={t('confirm.new')} text={to} color={COLORS.accentText} />
            </View>
            <SlideToConfirm label={t('confirm.slide')} onConfirm={handleConfirm} />
            <AppText preset="secondary" color={COLORS.secondary} style={styles.countdown}>
                {t('confirm.closesIn', { seconds })}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    machine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    machineName: { flex: 1 },
    change: {
        padding: 16,
        borderRadius: 20,
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: COLORS.faintFill,
    },
    side: { flex: 1, alignItems: 'center', gap: 4 },
    value: { lineHeight: 40, textAlign: 'center' },
    countdown: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
