import { expect } from '@playwright/test';
import { projectFileText } from '../support/buildProject.js';
import {
    bindTo,
    button,
    canvas,
    canvasPoint,
    download,
    drag,
    dragBy,
    dragFromPalette,
    field,
    middleOf,
    openProject,
} from './support/designerActions.js';
import { test } from './support/designerTest.js';

const ELEMENTS = [
    { kind: 'numericDisplay', label: 'Inlet', tagId: 'Temperature', x: 20, y: 20, w: 170, h: 90 },
    { kind: 'numericDisplay', label: 'Outlet', tagId: 'Temperature', x: 100, y: 400, w: 170, h: 90 },
];

function display(designer, label) {
    return button(canvas(designer), `Numeric display “${label}”`);
}

async function savedScreens(designer) {
    return JSON.parse(await download(button(designer, 'Save'))).screens;
}

test.beforeEach(async ({ designer }) => {
    await openProject(
        designer,
        await projectFileText({ screens: [{ name: 'Overview', elements: ELEMENTS }, { name: 'Tank' }] }),
    );
});

test('each of the nine kinds can be dragged from the palette', async ({ designer }) => {
    const kinds = [
        'Label',
        'Numeric display',
        'Numeric input',
        'Switch',
        'Push button',
        'Lamp',
        'Bar gauge',
        'Trend',
        'Navigation button',
    ];
    await button(designer, 'Tank').click();

    for (const [index, kind] of kinds.entries()) {
        await dragFromPalette(designer, kind, { x: 200, y: 40 + 70 * index });
        await expect(canvas(designer).getByRole('button', { name: kind })).toBeVisible();
    }
});

test('a drop beside the screen adds nothing', async ({ designer }) => {
    await dragFromPalette(designer, 'Lamp', { x: -120, y: 200 });

    await expect(button(designer, 'Undo')).toBeDisabled();
});

test('a drag snaps to the grid, and is one undo step', async ({ designer }) => {
    await dragBy(display(designer, 'Inlet'), { x: 33, y: 148 });
    await expect(field(designer, 'X')).toHaveValue('50');
    await expect(field(designer, 'Y')).toHaveValue('170');

    await designer.keyboard.press('ControlOrMeta+z');

    await expect(field(designer, 'Y')).toHaveValue('20');
    await expect(button(designer, 'Undo')).toBeDisabled();
});

test('a release that comes before the next frame lands under the pointer', async ({ designer }) => {
    const from = await middleOf(display(designer, 'Inlet'));
    await designer.mouse.move(from.x, from.y);
    await designer.mouse.down();
    await designer.mouse.move(from.x, from.y + 40, { steps: 2 });

    await designer.evaluate(
        (point) =>
            ['pointermove', 'pointerup'].forEach((type) => document.dispatchEvent(new PointerEvent(type, point))),
        { clientX: from.x, clientY: from.y + 200 },
    );

    await expect(field(designer, 'Y')).toHaveValue('220');
    await expect.poll(() => middleOf(display(designer, 'Inlet'))).toEqual({ x: from.x, y: from.y + 200 });
});

test('a resize follows the pointer at any zoom', async ({ designer }) => {
    await button(designer, 'Zoom out').click();
    await display(designer, 'Inlet').click();

    await dragBy(designer.locator('[data-handle=se]'), { x: 0.8 * 150, y: 0.8 * 50 });

    expect((await savedScreens(designer))[0].elements[0]).toMatchObject({ x: 20, y: 20, w: 320, h: 140 });
});

test('elements that a marquee touches are aligned together', async ({ designer }) => {
    await drag(
        designer,
        await canvasPoint(designer, { x: -40, y: 60 }),
        await canvasPoint(designer, { x: 150, y: 420 }),
    );

    await button(designer, 'Align right').click();

    expect((await savedScreens(designer))[0].elements).toMatchObject([{ x: 100 }, { x: 100 }]);
});

test('the keyboard duplicates, nudges and deletes', async ({ designer }) => {
    await display(designer, 'Outlet').click();
    await designer.keyboard.press('Delete');
    await display(designer, 'Inlet').click();

    for (const key of ['ControlOrMeta+d', 'ArrowRight', 'Shift+ArrowDown']) {
        await designer.keyboard.press(key);
    }

    expect((await savedScreens(designer))[0].elements).toMatchObject([
        { label: 'Inlet', x: 20 },
        { label: 'Inlet', x: 41, y: 50 },
    ]);
});

test('a typed label is one undo step, and its keys never reach the canvas', async ({ designer }) => {
    await display(designer, 'Inlet').click();
    await designer.getByRole('textbox', { name: 'Label' }).press('End');
    await designer.keyboard.type(' sides');
    await designer.keyboard.press('Backspace');
    await expect(display(designer, 'Inlet side')).toBeVisible();

    await designer.keyboard.press('ControlOrMeta+z');

    await expect(designer.getByRole('textbox', { name: 'Label' })).toHaveValue('Inlet');
});

test('the picker can make a holding register writable, and binds it', async ({ designer }) => {
    await button(designer, 'Numeric input').click();
    await bindTo(designer, 'Temperature');

    await button(designer, 'Make it writable').click();

    await expect(button(canvas(designer), 'Numeric input “Temperature”')).toBeVisible();
    await expect(button(designer, 'No problems')).toBeVisible();
});

test('screens are put in order by dragging', async ({ designer }) => {
    await dragBy(button(designer, 'Tank'), { x: 0, y: -34 });

    expect(await savedScreens(designer)).toMatchObject([
        { name: 'Tank', order: 0 },
        { name: 'Overview', order: 1 },
    ]);
});

test('a new tablet screen can become the start screen', async ({ designer }) => {
    await button(designer, 'Add screen').click();
    await designer.getByRole('radio', { name: /^Tablet/ }).check();
    await button(designer, 'Add').click();

    await designer.getByRole('checkbox', { name: 'Start screen' }).check();

    const { screens, startScreenId } = JSON.parse(await download(button(designer, 'Save')));
    expect(screens.at(-1)).toMatchObject({ id: startScreenId, width: 1180 });
});
