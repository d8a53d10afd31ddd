.scroller {
    flex: 1;
    min-width: 0;
    min-height: 0;
    overflow: auto;
    overflow-anchor: none;
    scroll-padding-top: 44px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
}

.table {
    min-width: min-content;
}

.head,
.row {
    display: grid;
    grid-template-columns: var(--columns);
    align-items: center;
    padding: 4px 8px;
    border-bottom: 1px solid var(--border);
}

.head {
    position: sticky;
    top: 0;
    z-index: 1;
    height: 40px;
    background: var(--raised);
    color: var(--sectionLabel);
    font: 12px var(--semibold);
}

.head > * {
    display: flex;
    padding-left: 10px;
}

.row:hover,
.row:focus-within {
    background: var(--faintFill);
}

.row.selected {
    background: color-mix(in srgb, var(--accent) 16%, transparent);
}

.cell {
    --inputFill: transparent;
    --inputBorder: transparent;
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: center;
    min-height: 34px;
    padding: 0 10px;
}

.cell:has(input:not([type='checkbox']), select, button) {
    padding: 0;
}

/* Its sentences wrap, and never widen the table. */
.below {
    display: grid;
    grid-column: 1 / -1;
    gap: 4px;
    padding: 4px 10px;
    contain: inline-size;
}

.row[tabindex] {
    cursor: pointer;
    outline-offset: -2px;
}
