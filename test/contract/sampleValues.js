export const TEXT_LENGTH = 12;

/** Two raw values of each data type, which between them reach its ends and tell its bytes apart. */
export const SAMPLE_VALUES = [
    { dataType: 'bool', first: true, second: false },
    { dataType: 'int8', first: -128, second: 127 },
    { dataType: 'uint8', first: 255, second: 1 },
    { dataType: 'int16', first: -32768, second: 0x1234 },
    { dataType: 'uint16', first: 65535, second: 0x1234 },
    { dataType: 'int32', first: -2147483648, second: 0x12345678 },
    { dataType: 'uint32', first: 4294967295, second: 0x12345678 },
    { dataType: 'int64', first: Number.MIN_SAFE_INTEGER, second: 0x123456789abcde },
    { dataType: 'float32', first: Math.fround(21.3), second: Math.fround(-3.4e38) },
    { dataType: 'float64', first: Math.PI, second: -1.7e308 },
    { dataType: 'string', first: 'Pump 1 ready', second: 'OK' },
];
