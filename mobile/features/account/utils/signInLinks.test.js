import { destinationOf } from './signInLinks';

test.each([[undefined], ['https://lineside.test'], ['//lineside.test'], [['/settings', '/alarms']]])(
    'a sign-in whose next screen is %j ends at Connections',
    (next) => {
        expect(destinationOf(next)).toBe('/connections');
    },
);
