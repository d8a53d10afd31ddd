import ElementView from '@lineside/mobile/features/runner/elements/ElementView';
import runner from '@lineside/mobile/locales/en/runner.json';
import { createInstance } from 'i18next';

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { runner } }, interpolation: { escapeValue: false } });
const t = i18n.getFixedT('en', 'runner');

/** An element exactly as the app draws it, in English. */
export default function AppElement(viewProps) {
    return <ElementView t={t} locale="en" {...viewProps} />;
}
