export const WESTERN_CODE_PAGE = 'windows-1252';

/** What a person can choose. A byte-order mark overrules the choice. */
export const ENCODINGS = {
    'utf-8': 'Unicode (UTF-8)',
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

/** TIA Portal writes an SDF file in the PC's code page. */
export function usualEncodingOf(fileName) {
    return /\.sdf$/i.test(fileName) ? WESTERN_CODE_PAGE : 'utf-8';
}
