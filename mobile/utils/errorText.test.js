import { linkError } from '@lineside/core/link/errors.js';
import { createI18n } from '../services/i18n';
import { errorText } from './errorText';

function textIn(locale, error) {
    return errorText(error, createI18n(locale).t, locale);
}

test('a number is written as the language writes it', () => {
    expect(textIn('de-DE', linkError('writeNotHeld', { value: 1021.5 }))).toContain('1021,5');
});

test('a boolean reads as on or off', () => {
    expect(textIn('en', linkError('writeNotHeld', { value: false }))).toBe('The device holds off.');
});

test('a device’s text stays text', () => {
    const value = '<b>$t(common:save) {{value}} $&</b>';

    expect(textIn('en', linkError('writeNotHeld', { value }))).toBe(`The device holds ${value}.`);
});

test('an error that came as JSON is translated too', () => {
    const error = linkError('valueNotFresh');

    expect(textIn('de', JSON.parse(JSON.stringify(error)))).toBe(textIn('de', error));
});

test('a code that this app does not know keeps its own message', () => {
    expect(textIn('de', { code: 'fromTheFuture', message: 'Update the app.' })).toBe('Update the app.');
});

test('a library’s own message is never shown', () => {
    expect(textIn('en', new Error('connect to 192.0.2.7 failed'))).toBe('Something went wrong inside Lineside.');
});
