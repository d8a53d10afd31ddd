import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, READABLE_WIDTH } from '../../../constants/layout';
import { clamp } from '../elements/textFit';
import { isHeading, readingOrder } from '../utils/readingOrder';

// Long enough for a finger that came to scroll to have started moving.
const HOLD_DELAY_MS = 400;
const MAX_TEXT_SCALE = 1.6;
const HEADING_LINE = { height: 32, characters: 45 };
const FIRST_ROWS = 16;

const ROW_HEIGHTS = {
    label: 68,
    numericDisplay: 68,
    numericInput: 68,
    switch: 68,
    lamp: 68,
    pushButton: 60,
    navigationButton: 56,
    barGauge: 108,
    trend: 200,
};

function rowHeightOf(element) {
    if (isHeading(element)) {
        return HEADING_LINE.height * Math.ceil(element.label.length / HEADING_LINE.characters);
    }
    return ROW_HEIGHTS[element.kind];
}

/** The same elements one below the other, at a size for fingers and at the system's text size. */
export default function ListScreen({ screen, spaceWidth, renderElement }) {
    const scale = clamp(useWindowDimensions().fontScale, 1, MAX_TEXT_SCALE);
    const width = Math.min(spaceWidth - 2 * GUTTER, READABLE_WIDTH);
    const elements = useMemo(() => readingOrder(screen.elements), [screen]);
    return (
        <FlatList
            testID="list-screen"
            data={elements}
            initialNumToRender={FIRST_ROWS}
            contentContainerStyle={[styles.list, { width }]}
            renderItem={({ item }) =>
                renderElement(item, { width, height: rowHeightOf(item) * scale, scale, holdDelayMs: HOLD_DELAY_MS })
            }
        />
    );
}

const styles = StyleSheet.create({
    list: { alignSelf: 'center', paddingTop: 8, paddingBottom: GUTTER, gap: 10 },
});
