import { readOptions } from './options.js';

test('phones are kept out unless --lan is given', () => {
    expect(readOptions([], {}).phoneBind).toBe('127.0.0.1');
    expect(readOptions(['--lan'], {}).phoneBind).toBe('0.0.0.0');
});

test('a run with a port offset shares no port, folder or database with the usual one', () => {
    const placesOf = ({ ports, folders, database }) => [
        ...Object.values(ports),
        ...Object.values(folders),
        database.name,
    ];
    const usual = placesOf(readOptions([], {}));

    const moved = placesOf(readOptions(['--port-offset', '1000'], {}));

    expect(moved.filter((place) => usual.includes(place))).toEqual([]);
});

test.each(['ten', '1.5', '-1', '', '60000'])('the port offset "%s" is refused', (offset) => {
    expect(() => readOptions([`--port-offset=${offset}`], {})).toThrow('a whole number from 0 to 50000');
});

test('an unknown option is named, and followed by the ones that exist', () => {
    expect(() => readOptions(['--wifi'], {})).toThrow(/--wifi.*--lan/s);
});
