import { messageOf } from './wording.js';

const ONE = { kind: 'alarms', criticals: 1, warnings: 0, text: 'Pump too hot' };
const MANY = { ...ONE, criticals: 2, warnings: 1 };

test.each([
    ['1 critical alarm', ONE, 'en', false],
    ['1 critical alarm: Pump too hot', ONE, 'en', true],
    ['2 critical alarms, 1 warning, including: Pump too hot', MANY, 'en', true],
    ['2 kritische Alarme, 1 Warnung', MANY, 'de', false],
    ['Noch nicht quittiert. 1 kritischer Alarm', { ...ONE, kind: 'repeat' }, 'de', false],
])('a push can say "%s"', (message, push, language, pushesAlarmTexts) => {
    expect(messageOf(push, { language, pushesAlarmTexts })).toBe(message);
});
