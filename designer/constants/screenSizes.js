/** The room that the app has for a screen, below its top bar and tabs. */
export const SCREEN_SIZES = [
    { value: 'phone', label: 'Phone', width: 390, height: 660 },
    { value: 'tablet', label: 'Tablet', width: 1180, height: 740 },
    { value: 'uprightTablet', label: 'Upright tablet', width: 820, height: 1040 },
];

export const SIZE_CHOICES = SCREEN_SIZES.map((size) => ({ ...size, hint: `${size.width} × ${size.height}` }));

export function sizeNamed(name) {
    return SCREEN_SIZES.find(({ value }) => value === name);
}

/** The device that a screen of any size is most likely meant for. */
export function nearestSize(screen) {
    const distanceTo = ({ width, height }) => Math.hypot(width - screen.width, height - screen.height);
    return SCREEN_SIZES.toSorted((a, b) => distanceTo(a) - distanceTo(b))[0];
}
