import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import { COLORS } from '../../../constants/colors';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import OwedReleasesBanner from './OwedReleasesBanner';

/** The question before deleting is in the same sheet, since iOS cannot open one modal while another closes. */
export default function ConnectionActions({ connection, onClose }) {
    const { t } = useTranslation('connections');
    const router = useRouter();
    const [isAsking, setIsAsking] = useState(false);

    function handleOpen(pathname) {
        onClose();
        router.navigate({ pathname, params: { connectionId: connection.id } });
    }

    return (
        <Sheet title={isAsking ? t('delete.title', { name: connection.name }) : connection.name} onClose={onClose}>
            {isAsking ? (
                <DeleteQuestion connection={connection} onClose={onClose} />
            ) : (
                <View>
                    <SettingsRow
                        icon={Pencil}
                        title={t('actions.edit')}
                        onPress={() => handleOpen('/connection-editor')}
                    />
                    <SettingsRow
                        icon={FileDown}
                        title={t(connection.projectId ? 'actions.update' : 'actions.install')}
                        onPress={() => handleOpen('/project-import')}
                    />
                    <SettingsRow
                        icon={Trash}
                        title={t('actions.delete')}
                        isDestructive
                        onPress={() => setIsAsking(true)}
                    />
                </View>
            )}
        </Sheet>
    );
}

function DeleteQuestion({ connection, onClose }) {
    const { t } = useTranslation('connections');
    const errorText = useErrorText();
    const { connections } = useRuntime();
    const deletion = useAction(async () => {
        await connections.delete(connection.id);
        onClose();
    });

    return (
        <>
            <AppText color={COLORS.secondary}>{t(`delete.${connection.mode}`)}</AppText>
            <OwedReleasesBanner connectionId={connection.id} />
            {deletion.error && <Banner tone="error" title={t('delete.failed')} message={errorText(deletion.error)} />}
            <Columns>
                <Button label={t('common:cancel')} variant="secondary" disabled={deletion.isBusy} onPress={onClose} />
                <Button label={t('common:delete')} variant="danger" isBusy={deletion.isBusy} onPress={deletion.run} />
            </Columns>
        </>
    );
}
