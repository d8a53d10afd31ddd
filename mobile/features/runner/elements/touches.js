export function pointOf({ nativeEvent }) {
    return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

export function distanceBetween(a, b) {
    return Math.hypot(a.x - b.x, a.y - b.y);
}
