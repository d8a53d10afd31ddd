import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { COLORS } from '../../../constants/colors';
import SwitchRow from '../../settings/components/SwitchRow';
import RecoveryCode from './RecoveryCode';

/** Done lies where Save PIN was. It waits for the switch, so that a double tap cannot lose the code. */
export default function NewRecoveryCode({ code, onDone }) {
    const { t } = useTranslation('kiosk');
    const [isWrittenDown, setIsWrittenDown] = useState(false);
    return (
        <>
            <AppText color={COLORS.secondary}>{t('newCode.message')}</AppText>
            <Card>
                <RecoveryCode digits={code} />
            </Card>
            <Banner tone="warning" message={t('newCode.onlyOnce')} />
            <View>
                <SwitchRow
                    icon={PencilLine}
                    title={t('newCode.writtenDown')}
                    value={isWrittenDown}
                    onChange={setIsWrittenDown}
                />
                <Button label={t('newCode.done')} disabled={!isWrittenDown} onPress={onDone} />
            </View>
        </>
    );
}
