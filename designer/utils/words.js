/** "1 tag", "1,200 tags". */
export function counted(count, noun) {
    return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Pump 1", "Pump 2"…: the first that none of the items is named. */
export function unusedName(stem, items) {
    const names = new Set(items.map(({ name }) => name));
    let number = 1;
    while (names.has(`${stem} ${number}`)) {
        number += 1;
    }
    return `${stem} ${number}`;
}
