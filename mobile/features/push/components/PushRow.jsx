import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import SwitchRow from '../../settings/components/SwitchRow';

/** The switch shows the wish. This is whether pushes really come, and if not, why. */
function stateOf({ connection, outcome, isOffered, permission }) {
    const isSignedOut = outcome?.error?.code === 'signedOut';
    if (!connection.projectId) {
        return 'noProject';
    }
    if (!connection.pushEnabled) {
        return outcome?.error && !isSignedOut ? 'turningOff' : 'off';
    }
    if (!outcome) {
        return 'turningOn';
    }
    if (outcome.error) {
        return isSignedOut ? 'signedOut' : 'failed';
    }
    if (!isOffered) {
        return 'notOffered';
    }
    return permission === 'granted' ? 'on' : 'blocked';
}

export default function PushRow({ connection, outcome, isOffered, permission, onRequestPermission }) {
    const { t } = useTranslation('push');
    const errorText = useErrorText();
    const { pushes } = useRuntime();
    const state = stateOf({ connection, outcome, isOffered, permission });

    const switching = useAction(async (isOn) => {
        // The system shows its prompt only while it has no final answer. This also makes Android’s alarm channel.
        if (isOn) {
            await onRequestPermission();
        }
        await pushes.setEnabled(connection.id, isOn);
    });
    const error = switching.error ?? (state === 'failed' && outcome.error);

    return (
        <>
            <SwitchRow
                icon={RadioTower}
                title={connection.name}
                label={t('switch', { name: connection.name })}
                hint={t(`states.${state}`)}
                value={connection.pushEnabled}
                isBusy={switching.isBusy}
                disabled={state === 'noProject'}
                onChange={switching.run}
            />
            {error && <Banner tone="warning" message={errorText(error)} style={styles.problem} />}
        </>
    );
}

const styles = StyleSheet.create({
    problem: { marginBottom: 16 },
});
