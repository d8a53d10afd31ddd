.sidebar {
    display: flex;
    flex: none;
    flex-direction: column;
    width: 248px;
    border-right: 1px solid var(--border);
    background: var(--sheet);
}

.workbench {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
}

.room {
    flex: 1;
    min-height: 0;
    overflow: auto;
    background: var(--raised);
}

.toolbar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 2px;
    height: 49px;
    padding: 0 10px;
    overflow-x: auto;
    border-bottom: 1px solid var(--border);
    background: var(--sheet);
}

.spacer {
    flex: 1;
}

.divider {
    height: 20px;
    margin: 0 6px;
    border-left: 1px solid var(--strongFill);
}

.zoom {
    min-width: 38px;
    color: var(--secondary);
    font-size: 12px;
    text-align: center;
}

.overlay {
    display: grid;
    place-items: center;
    cursor: grabbing;
}

.carried {
    padding: 7px 12px;
    border-radius: 999px;
    background: var(--accent);
    color: var(--onAccent);
    font-family: var(--semibold);
    white-space: nowrap;
    box-shadow: 0 8px 24px var(--scrim);
}
