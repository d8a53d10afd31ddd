import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import GatewayProblem from './GatewayProblem';
import WrongHostBanner from './WrongHostBanner';

/** What Test found. `onCompare(fingerprint)` asks about the key of a gateway that was refused for it. */
export default function GatewayTestOutcome({ error, warning, way, hello, roundTripMs, onCompare }) {
    const { t } = useTranslation('remote');
    if (error) {
        const presented = warning?.details.presented;
        return (
            <GatewayProblem
                error={warning ?? error}
                plainTitle={t('connections:editor.testFailed')}
                {...(presented && {
                    message: t('editor.mismatch'),
                    actionLabel: t('fingerprint.showNew'),
                    onAction: () => onCompare(presented),
                })}
            />
        );
    }
    const facts = [
        t('connections:editor.roundTrip', { milliseconds: Math.max(1, Math.round(roundTripMs)) }),
        t(`ways.${way}`),
        t(`roles.${hello.role}`),
    ];
    return (
        <>
            {warning && <WrongHostBanner />}
            <Banner tone="good" title={t('editor.testPassed')} message={facts.join(' · ')} />
        </>
    );
}
