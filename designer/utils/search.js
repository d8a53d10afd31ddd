/** The items whose text holds every word of the query, in any letter case. Those with the words in a row come first. */
export function search(items, query, textOf) {
    const words = query.toLowerCase().split(/\s+/).filter(Boolean);
    if (words.length === 0) {
        return items;
    }
    const phrase = words.join(' ');
    const whole = [];
    const scattered = [];
    for (const item of items) {
        const text = textOf(item).toLowerCase();
        if (words.every((word) => text.includes(word))) {
            (text.includes(phrase) ? whole : scattered).push(item);
        }
    }
    return whole.concat(scattered);
}
