.header {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    height: 48px;
    padding: 0 10px 0 16px;
}

.list {
    flex: none;
    max-height: 27vh;
    padding: 0 10px 10px;
    overflow-y: auto;
}

.row {
    display: flex;
    align-items: center;
    gap: 8px;
    width: 100%;
    height: 34px;
    padding: 0 8px;
    border-radius: 10px;
    color: var(--secondary);
    user-select: none;
}

.row:hover {
    background: var(--faintFill);
    color: var(--text);
}

.row[aria-current='true'] {
    background: color-mix(in srgb, var(--accent) 25%, transparent);
    color: var(--text);
    font-family: var(--medium);
}

.start {
    margin-left: auto;
    padding: 1px 7px;
    border-radius: 999px;
    background: var(--strongFill);
    color: var(--text);
    font-size: 10.5px;
}
