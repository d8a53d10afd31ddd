/** The items whose text holds every word of the query, in any order and letter case. */
export function search(items, query, textOf) {
    const words = query.toLowerCase().split(/\s+/).filter(Boolean);
    if (words.length === 0) {
        return items;
    }
    return items.filter((item) => {
        const text = textOf(item).toLowerCase();
        return words.every((word) => text.includes(word));
    });
}
