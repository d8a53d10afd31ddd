import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ChoiceField from '../../../components/ChoiceField';
import useSetting from '../../../hooks/useSetting';
import { LANGUAGES } from '../../../services/i18n';
import useChangeSettings from '../hooks/useChangeSettings';

export default function LanguageSection() {
    const { t } = useTranslation('settings');
    const changeSettings = useChangeSettings();
    const options = [
        { value: null, label: t('language.system') },
        // Each in its own words, so that it can be found from any other.
        ...LANGUAGES.map((language) => ({ value: language, label: t('language.ownName', { lng: language }) })),
    ];
    return (
        <Card title={t('language.section')}>
            <ChoiceField
                label={t('language.label')}
                options={options}
                value={useSetting('language')}
                onChange={(language) => changeSettings({ language })}
            />
        </Card>
    );
}
