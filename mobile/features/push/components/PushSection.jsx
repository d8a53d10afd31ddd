import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';
import useAccount from '../../account/hooks/useAccount';
import useConnections from '../../connections/hooks/useConnections';
import SettingsSection from '../../settings/components/SettingsSection';
import PushRow from './PushRow';

/** A switch for each remote connection, and the test. */
export default function PushSection({ permission, onRequestPermission }) {
    const { t } = useTranslation('push');
    const errorText = useErrorText();
    const showToast = useToast();
    const { pushes } = useRuntime();
    const { profile } = useAccount();
    const outcomes = useStore(pushes.store, (state) => state.outcomes);
    const remote = useConnections().filter(({ mode }) => mode === 'remote');
    const registered = remote.filter(({ id, pushEnabled }) => pushEnabled && outcomes[id]?.error === null);
    const isOffered = profile?.sendsPushes !== false;

    const test = useAction(async () => {
        await Promise.all(registered.map(({ id }) => pushes.sendTest(id)));
        showToast({ tone: 'good', title: t('test.sent'), message: t('test.sentHint') });
    });

    if (remote.length === 0) {
        return null;
    }
    return (
        <>
            {!isOffered && <Banner tone="warning" message={t('errors:pushNotOffered')} />}
            <SettingsSection>
                {remote.map((connection) => (
                    <PushRow
                        key={connection.id}
                        connection={connection}
                        outcome={outcomes[connection.id]}
                        isOffered={isOffered}
                        permission={permission}
                        onRequestPermission={onRequestPermission}
                    />
                ))}
            </SettingsSection>
            {registered.length > 0 && isOffered && permission === 'granted' && (
                <Button
                    label={t('test.button')}
                    icon={Send}
                    variant="secondary"
                    isBusy={test.isBusy}
                    onPress={test.run}
                />
            )}
            {test.error && <Banner tone="error" title={t('test.failed')} message={errorText(test.error)} />}
        </>
    );
}
