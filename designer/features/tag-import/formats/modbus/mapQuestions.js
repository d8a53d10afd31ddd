// What a vendor's map leaves open. The manual has the answers.

export const ADDRESSES = {
    id: 'addresses',
    label: 'How are the addresses counted?',
    options: [
        { value: 'references', label: 'References', hint: 'The first holding register is 40001.' },
        { value: 'offsets', label: 'Offsets, as on the wire', hint: 'The first register is 0.' },
        { value: 'numbers', label: 'Register numbers', hint: 'The first register is 1.' },
    ],
};

export const FACTOR = {
    id: 'factor',
    label: 'What does the factor do?',
    options: [
        { value: 'multiplies', label: 'It multiplies', hint: 'With 0.1, a register of 235 is 23.5.' },
        { value: 'divides', label: 'It divides', hint: 'With 10, a register of 235 is 23.5.' },
        { value: 'decimals', label: 'It counts decimal places', hint: 'With 1, a register of 235 is 23.5.' },
    ],
};

export const AREA = {
    id: 'area',
    label: 'Area of the rows that name none',
    options: [
        { value: 'holdingRegister', label: 'Holding registers (function 3)' },
        { value: 'inputRegister', label: 'Input registers (function 4)' },
        { value: 'coil', label: 'Coils (function 1)' },
        { value: 'discreteInput', label: 'Discrete inputs (function 2)' },
    ],
};

export const DIGITS = {
    id: 'digits',
    label: 'Are the addresses decimal or hexadecimal?',
    options: [
        { value: 'decimal', label: 'Decimal' },
        { value: 'hexadecimal', label: 'Hexadecimal' },
    ],
};

export const TEXT_LENGTH = {
    id: 'textLength',
    label: 'What does the length of a text count?',
    isOptional: true,
    options: [
        { value: 'registers', label: 'Registers, of two characters each' },
        { value: 'characters', label: 'Characters' },
    ],
};
