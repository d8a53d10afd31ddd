import { KINDS } from '../../../constants/kinds';
import { currentProject, edit } from '../../../services/projectStore';
import { select, viewStore } from '../../../services/viewStore';
import { checkElement, checkScreen, tagOf } from '../../../utils/checks';
import { idsOf } from '../../../utils/lists';
import { GRID, moved } from '../utils/geometry';
import { inFreeSpot } from '../utils/layOut';
import { formatFor } from '../utils/newElement';
import { copiesOf, screenOf, withBoxes, withElements } from '../utils/screenEdits';

// What can be done to the elements of the open screen. Each command is one undo step.

const COPY_SHIFT = { x: 2 * GRID, y: 2 * GRID };

function openScreen() {
    return screenOf(currentProject(), viewStore.getState().screenId);
}

function isSelected({ id }) {
    return viewStore.getState().selectedIds.includes(id);
}

function boxesOf(elements) {
    return elements.map((element) => {
        const { x, y, w, h } = checkElement(element, currentProject()).value;
        return { ...element, x, y, w, h };
    });
}

function selection() {
    return boxesOf(openScreen().elements.filter(isSelected));
}

function editElements(change) {
    return edit((project) => withElements(project, openScreen().id, change));
}

export function addElements(added) {
    if (added.length > 0 && editElements((elements) => elements.concat(added))) {
        select(idsOf(added));
    }
}

export function addInFreeSpot(element) {
    const screen = openScreen();
    addElements([inFreeSpot(element, boxesOf(screen.elements), checkScreen(screen).value)]);
}

export function changeElement(id, changes) {
    editElements((elements) => elements.map((element) => (element.id === id ? { ...element, ...changes } : element)));
}

function hasOwnFormat({ format, tagId }) {
    const tag = tagOf(currentProject(), tagId);
    return Boolean(format) && (!tag || format !== formatFor(tag));
}

/** An element that shows a number takes the format that suits the tag, unless it was given one of its own. */
export function bindElement(element, tagId) {
    const wantsFormat = tagId && !hasOwnFormat(element) && KINDS[element.kind].fields.includes('format');
    changeElement(element.id, wantsFormat ? { tagId, format: formatFor(tagOf(currentProject(), tagId)) } : { tagId });
}

/** Fields that the new kind has no use for are cleared, since they could no longer be seen. */
export function changeKind(element, kind) {
    const unused = KINDS[element.kind].fields.filter((field) => !KINDS[kind].fields.includes(field));
    changeElement(element.id, { ...Object.fromEntries(unused.map((field) => [field, undefined])), kind });
}

export function placeBoxes(boxes) {
    edit((project) => withBoxes(project, openScreen().id, boxes));
}

/** `arrange` gets the selected boxes, and returns them moved or resized. */
export function arrangeSelection(arrange) {
    const boxes = selection();
    if (boxes.length > 0) {
        placeBoxes(arrange(boxes));
    }
}

export function selectAll() {
    select(idsOf(openScreen().elements));
}

export function deleteSelection() {
    if (selection().length > 0) {
        editElements((elements) => elements.filter((element) => !isSelected(element)));
    }
}

export function bringToFront() {
    editElements((elements) => elements.toSorted((a, b) => isSelected(a) - isSelected(b)));
}

export function sendToBack() {
    editElements((elements) => elements.toSorted((a, b) => isSelected(b) - isSelected(a)));
}

/** Copies keep their place, as on another screen they should, unless they would hide an element exactly. */
function addCopies(originals) {
    const { elements } = openScreen();
    const hidesOne = (copy) => elements.some(({ x, y }) => x === copy.x && y === copy.y);
    let copies = copiesOf(originals);
    while (copies.length > 0 && hidesOne(copies[0])) {
        copies = moved(copies, COPY_SHIFT);
    }
    addElements(copies);
}

export function duplicateSelection() {
    addCopies(selection());
}

export function copySelection() {
    if (selection().length > 0) {
        viewStore.setState({ clipboard: selection() });
    }
}

export function cutSelection() {
    copySelection();
    deleteSelection();
}

export function paste() {
    addCopies(viewStore.getState().clipboard);
}
