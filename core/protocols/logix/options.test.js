import { errorOfIssue } from '../../project/schemaIssues.js';
import { optionsSchema, parseRoute } from './options.js';

test('the default path leads to slot 0', () => {
    expect(optionsSchema.parse({})).toEqual({ path: '1,0' });
});

test('an empty path has no hops', () => {
    expect(parseRoute(' ')).toEqual([]);
});

test('a path can leave through another Ethernet module', () => {
    expect(parseRoute('1, 2, 2, 192.0.2.7, 1, 0')).toEqual([
        { port: 1, link: 2 },
        { port: 2, link: '192.0.2.7' },
        { port: 1, link: 0 },
    ]);
});

test.each(['0', '1,', '1,0,1', '0,1', '1,256', '1;0', 'slot 2', '2,192.0.2'])('the path %s is refused', (path) => {
    const { issues } = optionsSchema.safeParse({ path }, { reportInput: true }).error;

    expect(issues.map(errorOfIssue)).toMatchObject([{ code: 'logixPathInvalid' }]);
});
