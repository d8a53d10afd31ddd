/** What a screen reader says of an element: its name, then its value and its note. */
export function spokenProps({ name, note, isPending, isControl, isOperable }, ...valueTexts) {
    return {
        'aria-label': name,
        'aria-valuetext': [...valueTexts, note?.spoken].filter(Boolean).join(', '),
        'aria-busy': isPending,
        'aria-disabled': isControl && !isOperable,
    };
}
