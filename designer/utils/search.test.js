import { search } from './search';

const NAMES = ['Pump 2 speed 40011', 'Pump 1 speed 40002', 'Level 30001'];

test('words match in any order and letter case', () => {
    expect(search(NAMES, '30001 LEVEL', String)).toEqual(['Level 30001']);
});

test('a match of the whole phrase comes first', () => {
    expect(search(NAMES, 'pump 1', String)).toEqual(['Pump 1 speed 40002', 'Pump 2 speed 40011']);
});
