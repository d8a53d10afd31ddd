.frame {
    display: flex;
    flex-direction: column;
    height: 100vh;
}

.notices:not(:empty) {
    padding: 10px;
    border-bottom: 1px solid var(--border);
}

.body,
.page {
    display: flex;
    flex: 1;
    min-width: 0;
    min-height: 0;
}

.topBar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 8px;
    height: 58px;
    padding-right: 16px;
    border-bottom: 1px solid var(--border);
    background: var(--sheet);
}

.mark {
    display: grid;
    flex: none;
    place-items: center;
    width: 80px;
    margin-right: 8px;
}

.project {
    display: grid;
    flex: 1;
    min-width: 0;
}

.product {
    flex: none;
    color: var(--secondary);
    font-size: 11px;
}

.name {
    display: flex;
    align-items: baseline;
    gap: 10px;
    min-width: 0;
    min-height: 20px;
}

.tools {
    display: flex;
    gap: 2px;
    margin-right: 6px;
}

.rail {
    display: flex;
    flex: none;
    flex-direction: column;
    gap: 6px;
    width: 80px;
    padding: 10px 8px;
    border-right: 1px solid var(--border);
    background: var(--sheet);
}

.rail button {
    position: relative;
    display: grid;
    justify-items: center;
    gap: 5px;
    padding: 11px 0 9px;
    border-radius: 16px;
    color: var(--secondary);
    font: 11px var(--medium);
}

.rail button:hover {
    background: var(--faintFill);
    color: var(--text);
}

.rail button[aria-selected='true'] {
    background: color-mix(in srgb, var(--accent) 25%, transparent);
    color: var(--accentText);
}

.dot {
    position: absolute;
    top: 7px;
    right: 11px;
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--error);
}

.shortcuts {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 32px;
}

.shortcuts div {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 40px;
    border-top: 1px solid var(--border);
}

.shortcuts kbd {
    margin-left: 4px;
    padding: 3px 7px;
    border-radius: 6px;
    background: var(--strongFill);
    font: 11px var(--medium);
}
