import de from './de';
import en from './en';

function flatten(node, prefix = '') {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );
}

function blanksOf(text) {
    return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

const english = new Map(flatten(en));
const german = new Map(flatten(de));

test('every English key has its German', () => {
    expect([...english.keys()].filter((key) => !german.get(key))).toEqual([]);
});

test('every German key has its English', () => {
    expect([...german.keys()].filter((key) => !english.get(key))).toEqual([]);
});

test('a sentence has the same blanks in both languages', () => {
    const shared = [...english.keys()].filter((key) => german.has(key));

    expect(shared.filter((key) => blanksOf(english.get(key)) !== blanksOf(german.get(key)))).toEqual([]);
});
