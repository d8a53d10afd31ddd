import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Page from '../../../components/Page';
import SubPageHeader from '../../../components/SubPageHeader';
import { COLORS } from '../../../constants/colors';
import useAction from '../../../hooks/useAction';
import useRuntime from '../../../hooks/useRuntime';
import useAccount from '../hooks/useAccount';
import { readServerAddress } from '../utils/serverAddress';

export default function ServerForm({ onClose }) {
    const { t } = useTranslation('account');
    const { account } = useRuntime();
    const { serverUrl, session } = useAccount();
    const [text, setText] = useState(serverUrl ?? '');
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const address = readServerAddress(text);

    const saving = useAction(async () => {
        setWasSubmitted(true);
        if (address.serverUrl) {
            await account.changeServer(address.serverUrl);
            onClose();
        }
    });

    const footer = (
        <>
            {saving.error && <Banner tone="error" message={t('errors:storageFailed')} />}
            <Button label={t('server.use')} isBusy={saving.isBusy} onPress={saving.run} />
        </>
    );

    return (
        <Page header={<SubPageHeader title={t('server.title')} onBack={serverUrl && onClose} />} footer={footer}>
            <AppText color={COLORS.secondary}>{t('server.intro')}</AppText>
            <Card>
                <Field
                    label={t('server.address')}
                    hint={t('server.addressHint')}
                    error={wasSubmitted && address.problem && t(`server.problems.${address.problem}`)}
                    value={text}
                    keyboardType="url"
                    returnKeyType="done"
                    autoFocus
                    isMono
                    onChangeText={setText}
                    onSubmitEditing={saving.run}
                />
            </Card>
            {session && <Banner tone="warning" message={t('server.signsOut')} />}
        </Page>
    );
}
