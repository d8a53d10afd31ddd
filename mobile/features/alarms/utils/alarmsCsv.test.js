import { newEvent } from '@lineside/core/alarms/alarmEvents.js';
import Papa from 'papaparse';
import { createI18n } from '../../../services/i18n';
import { alarmsCsv } from './alarmsCsv';

function csvOf(fields, locale = 'en-US') {
    const event = newEvent({ severity: 'warning', raisedAt: new Date(2027, 0, 31, 14, 5, 9).getTime(), ...fields });
    return alarmsCsv([event], { nameOf: () => 'Skid', t: createI18n(locale).getFixedT(null, 'alarms'), locale });
}

function rowOf(csv, delimiter = ',') {
    return Papa.parse(csv, { header: true, delimiter }).data[0];
}

test('the file begins with the mark that makes Excel read UTF-8', () => {
    expect(csvOf({})).toMatch(/^\ufeffRaised,/);
});

test('times are local, and one that has not come is empty', () => {
    expect(rowOf(csvOf({}))).toMatchObject({ Raised: '2027-01-31 14:05:09', Cleared: '' });
});

test('quotes, commas and line breaks stay within their cell', () => {
    const text = 'Über 80 °C, "heiß"\nPumpe 1';

    expect(rowOf(csvOf({ text })).Alarm).toBe(text);
});

test.each(['=1+1', '+A1', '-K1 tripped', '-1+1', '@SUM(A1)', ' =1', '=1\n+1', '\tx'])(
    'the text %j stays text',
    (text) => {
        expect(rowOf(csvOf({ text })).Alarm).toBe(`'${text}`);
    },
);

test('a negative value stays a number', () => {
    expect(rowOf(csvOf({ valueAtTrigger: -18.5 }))['Value at trigger']).toBe('-18.5');
});

test.each([
    ['de-DE', '-18,5'],
    ['de-CH', '-18.5'],
])('in %s it has semicolons, and the number %s', (locale, number) => {
    expect(rowOf(csvOf({ valueAtTrigger: -18.5 }, locale), ';')['Wert beim Auslösen']).toBe(number);
});
