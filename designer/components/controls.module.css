.field {
    display: flex;
    flex-direction: column;
    gap: 6px;
    min-width: 0;
}

.label {
    font: 12px/1.45 var(--medium);
}

.hint,
.error {
    font-size: 12px;
    overflow-wrap: anywhere;
}

.hint {
    color: var(--secondary);
}

.error {
    color: var(--error);
}

.columns {
    display: grid;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 10px;
}

.columns:empty {
    display: none;
}

/* A table sets --inputFill and --inputBorder, so that its cells rest as plain text. */
.input {
    width: 100%;
    min-width: 0;
    height: 34px;
    padding: 0 9px;
    border: 1px solid var(--inputBorder, var(--border));
    border-radius: 10px;
    background: var(--inputFill, var(--softFill));
    text-overflow: ellipsis;
}

.input::placeholder {
    color: var(--sectionLabel);
}

.input:enabled:hover {
    border-color: color-mix(in srgb, var(--text) 24%, transparent);
}

.input[aria-invalid='true']:enabled {
    border-color: var(--error);
    outline-color: var(--error);
}

.select,
.search {
    position: relative;
    display: flex;
    align-items: center;
    min-width: 0;
}

.select select {
    padding-right: 24px;
    appearance: none;
    cursor: pointer;
}

.select option {
    background: var(--raised);
}

.select::after {
    content: '';
    position: absolute;
    right: 11px;
    width: 6px;
    height: 6px;
    border: solid var(--sectionLabel);
    border-width: 0 1.5px 1.5px 0;
    transform: translateY(-2px) rotate(45deg);
    pointer-events: none;
}

.search > svg {
    position: absolute;
    left: 11px;
    color: var(--sectionLabel);
    pointer-events: none;
}

.search input {
    height: 36px;
    padding-left: 34px;
}

.checkbox,
.choice {
    display: flex;
    gap: 10px;
    cursor: pointer;
}

.choice {
    padding: 10px 12px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--faintFill);
}

.choice:has(:checked) {
    border-color: var(--accent);
    background: color-mix(in srgb, var(--accent) 14%, transparent);
}

.segments {
    display: flex;
    flex: none;
    padding: 3px;
    border-radius: 999px;
    background: var(--track);
}

.segments button {
    flex: 1 1 auto;
    height: 28px;
    padding: 0 12px;
    border-radius: 999px;
    color: var(--secondary);
    font: 12px var(--semibold);
    text-align: center;
    white-space: nowrap;
}

.segments button[aria-pressed='true'] {
    background: var(--accent);
    color: var(--onAccent);
}

textarea.input {
    height: auto;
    padding-block: 7px;
    resize: vertical;
}
