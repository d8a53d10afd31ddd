import { readFile } from 'node:fs/promises';

// What an integrator does in the designer, for the browser tests and the benchmark.

export function button(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

export function field(scope, label) {
    return scope.getByLabel(label, { exact: true });
}

export function canvas(page) {
    return page.getByRole('group', { name: 'Canvas', exact: true });
}

export function tagRow(page, name) {
    return page.getByRole('row', { name, exact: true });
}

export function openPage(page, name) {
    return page.getByRole('tab', { name }).click();
}

export async function chooseFile(page, buttonName, text) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, buttonName).click();
    await (
        await choosing
    ).setFiles({ name: 'skid.lineside.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

export async function openProject(page, text) {
    await chooseFile(page, 'Open', text);
    await canvas(page).waitFor();
}

/** Presses a button that downloads a file, and returns the file's text. */
export async function download(trigger) {
    const downloading = trigger.page().waitForEvent('download');
    await trigger.click();
    return readFile(await (await downloading).path(), 'utf8');
}

export async function middleOf(locator) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Where a point of a screen that is shown at life size lies in the window. */
export async function canvasPoint(page, { x, y }) {
    const corner = await canvas(page).boundingBox();
    return { x: corner.x + x, y: corner.y + y };
}

/** Runs in the page. For a moment after a drag, dnd-kit stops every click at the document. */
function takesClicks() {
    let hasArrived = false;
    document.head.onclick = () => {
        hasArrived = true;
    };
    document.head.click();
    return hasArrived;
}

export async function drag(page, from, to) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
    await page.mouse.up();
    await page.waitForFunction(takesClicks);
}

export async function dragBy(locator, { x, y }) {
    const from = await middleOf(locator);
    await drag(locator.page(), from, { x: from.x + x, y: from.y + y });
}

export async function dragFromPalette(page, name, point) {
    const item = button(page.getByRole('region', { name: 'Palette' }), name);
    await drag(page, await middleOf(item), await canvasPoint(page, point));
}

export async function bindTo(page, tagName) {
    await button(page, 'Tag').click();
    await page.getByRole('combobox', { name: 'Search tags' }).fill(tagName);
    await page.keyboard.press('Enter');
}
