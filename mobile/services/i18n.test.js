import { localeFor } from './i18n';

function phoneIn(...languageTags) {
    return languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] }));
}

test('without a setting, the app takes the first of the phone’s languages that it speaks', () => {
    expect(localeFor(null, phoneIn('fr-CH', 'de-CH', 'en-GB'))).toBe('de-CH');
});

test('a phone in another language gets English', () => {
    expect(localeFor(null, phoneIn('ja-JP'))).toBe('en');
});

test('the setting wins over the phone', () => {
    expect(localeFor('de', phoneIn('en-US'))).toBe('de');
});

test('a chosen language keeps the region that the phone has for it', () => {
    expect(localeFor('en', phoneIn('de-DE', 'en-GB'))).toBe('en-GB');
});
