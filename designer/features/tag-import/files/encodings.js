export const WESTERN_CODE_PAGE = 'windows-1252';

/** The Windows code pages that a person can choose. Unicode is told from the bytes. */
export const ENCODINGS = {
    [WESTERN_CODE_PAGE]: 'Western European',
    'windows-1250': 'Central European',
    'windows-1251': 'Cyrillic',
    'windows-1253': 'Greek',
    'windows-1254': 'Turkish',
    'windows-1257': 'Baltic',
    gbk: 'Simplified Chinese',
    big5: 'Traditional Chinese',
    shift_jis: 'Japanese',
    'euc-kr': 'Korean',
};
