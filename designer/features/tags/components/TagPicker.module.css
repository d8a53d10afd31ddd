.button {
    display: flex;
    align-items: center;
    gap: 8px;
    height: 34px;
    padding: 0 9px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--softFill);
}

.button > :nth-child(2) {
    flex: 1;
    text-align: end;
}

.button:hover {
    border-color: var(--accentText);
}

.button[aria-invalid='true'] {
    border-color: var(--error);
}

.results {
    display: flex;
    flex-direction: column;
    gap: 16px;
    height: 430px;
    min-height: 0;
}

.scroller {
    flex: 1;
    overflow-y: auto;
    margin: -6px -8px;
}

.list {
    position: relative;
}

.option {
    position: absolute;
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    padding: 0 12px;
    border-radius: 12px;
    cursor: pointer;
}

.option[aria-disabled='true'] {
    color: var(--secondary);
    cursor: not-allowed;
}

.option > :nth-child(2) {
    max-width: 40%;
}

.lit {
    background: color-mix(in srgb, var(--accent) 25%, transparent);
}

.lit[aria-disabled='true'] {
    background: var(--softFill);
}

.words {
    display: grid;
    flex: 1;
    min-width: 0;
    font-family: var(--medium);
}

.words small {
    font: 12px/1.45 var(--regular);
}

.mark {
    display: flex;
    flex: none;
    width: 16px;
}
