import { fixture, read } from '@lineside/test/tag-import/tagLists.js';

const EXPORT = fixture('kepware.csv').toString();
const [HEADER] = EXPORT.split('\n');

function readRow(cells, answers) {
    return read(`${HEADER}\nA,${cells}`, answers);
}

test('Siemens addresses become ours, with Short as int16 and Long as int32', async () => {
    const { tags } = await read(EXPORT);

    expect(tags.map(({ address, dataType }) => `${address} ${dataType}`)).toEqual([
        'DB1.DBW4 int16',
        'M70.0 bool',
        'I1.2 bool',
        'DB1.DBD8 int32',
        'DB1.DBD12 float32',
        'DB1.DBB16 string',
    ]);
});

test('R/W makes a tag writable, unless it is an input', async () => {
    const { tags } = await read(EXPORT);

    expect(tags.filter(({ writable }) => writable).map(({ name }) => name)).toEqual(['Oven.Heat', 'Oven.Set-point']);
});

test('linear scaling becomes a scale, an offset and a unit', async () => {
    expect((await read(EXPORT)).tag['Oven.Température']).toMatchObject({ scale: 0.1, offset: -20.5, unit: '°C' });
});

test('Negate Value turns the scaled value round', async () => {
    const { tag } = await readRow('400001,Word,1,RO,100,Linear,0,100,5,15,Double,0,0,,,1');

    expect(tag.A).toMatchObject({ scale: -0.1, offset: -5 });
});

test('quotation marks that Kepware leaves bare in a description lose no row and no cell', async () => {
    const quoted = EXPORT.replace('"°C","",0', '"°C","Reads "0"",1');

    const { tags } = await read(quoted);

    expect([tags.length, tags[0].scale]).toEqual([6, -0.1]);
});

test.each([
    ['400001.3,Boolean,1,R/W', { address: '400001.3', area: 'holdingRegister', writable: true }],
    ['300010,Float,1,R/W', { address: '300010', area: 'inputRegister', writable: false }],
    ['400100.10H,String,1,RO', { address: '400100', length: 10 }],
    ['Line.Recipe.DATA/40,String,1,RO', { address: 'Line.Recipe', length: 40 }],
    ['"DB2,I6",Default,1,RO', { address: 'DB2.DBW6', dataType: 'int16' }],
    ['"DB2,B6.5",Boolean,1,RO', { address: 'DB2.DBX6.5' }],
    ['"DB2,B6.5",Default,1,RO', { address: 'DB2.DBX6.5', dataType: 'bool' }],
    ['"DB2,LREAL8",Double,1,RO', { address: 'DB2.DBB8', dataType: 'float64' }],
    ['DB2.STRING0.20,String,1,RO', { address: 'DB2.DBB0', length: 20 }],
    ['Line.Recipe.Data,String,1,RO', { address: 'Line.Recipe' }],
    ['Line.Flags.[3],Boolean,1,RO', { address: 'Line.Flags.3' }],
    ['"Line.Grid [1, 3] . 3",Boolean,1,RO', { address: 'Line.Grid[1,3].3' }],
    ['DB2.DBD8,Float,1,RO', { address: 'DB2.DBD8', dataType: 'float32' }],
])('the row %s is read', async (cells, tag) => {
    expect((await readRow(cells)).tag.A).toMatchObject(tag);
});

test.each([
    ['"DB1,W4.3",Boolean,1,RO', /bit of a word/],
    ['"DB1,REAL4",DWord,1,RO', /does not agree/],
    ['Line.Counts{10},Long,1,RO', /is an array/],
    ['Line.Bytes/16,String,1,RO', /numbers as text/],
    ['Line.Timer.ACC,DWord,1,RO', /DINT .* or UDINT/],
    ['400001,BCD,1,RO', /BCD cannot be shown/],
    ['400001,Default,1,RO', /leaves its type to Kepware/],
    ['400100.10L,String,1,RO', /low byte first/],
    ['400001,Word,1,RO,100,Square Root,0,100,0,10', /only Linear/],
])('the row %s is skipped, and not misread', async (cells, reason) => {
    expect((await readRow(cells)).reason.A).toMatch(reason);
});

test('addresses that only happen to be valid Logix names lead to a question', async () => {
    expect((await readRow('K0001,Word,1,R/W')).open).toEqual(['protocol']);
});

test('AI0 is not taken for an output, since an S7-200’s analog input is written the same', async () => {
    expect((await readRow('AI0,Short,1,RO', { protocol: 's7' })).reason.A).toMatch(/analog input/);
});

test('a Logix DWord takes the type that a person gives it', async () => {
    const { tag } = await readRow('Line.Timer.ACC,DWord,1,RO', { types: new Map([['DWord', 'int32']]) });

    expect(tag.A.dataType).toBe('int32');
});
