.button {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 48px;
    padding: 0 18px;
    border: 0;
    border-radius: 14px;
    background: var(--strong-fill);
    color: var(--text);
    font: inherit;
    font-size: 0.9375rem;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
    transition:
        filter var(--motion),
        transform var(--motion);
}

.button:hover {
    filter: brightness(1.15);
}

.button:active {
    transform: scale(0.97);
}

.button:disabled {
    opacity: 0.45;
    pointer-events: none;
}

.button.primary {
    background: var(--accent);
    color: var(--on-accent);
}

.button.danger {
    background: color-mix(in srgb, var(--error) 10%, transparent);
    color: var(--error);
}

.button.primary.danger {
    background: var(--error);
    color: var(--on-status);
}

.button.round {
    width: 48px;
    padding: 0;
    border-radius: 50%;
}

.field {
    display: grid;
    gap: 8px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
}

.field > label,
.field > legend {
    font-weight: 500;
}

.field > legend {
    margin-bottom: 8px;
    padding: 0;
}

.field > input,
.field > select {
    width: 100%;
    min-height: 56px;
    padding: 0 16px;
    border: 1px solid var(--strong-fill);
    border-radius: 12px;
    background: var(--soft-fill);
    color: inherit;
    font: inherit;
    font-size: 1rem;
    outline-offset: -1px;
}

.field > [aria-invalid='true'] {
    border-color: var(--error);
    outline-color: var(--error);
}

.field > input[type='file'] {
    padding: 7px;
    font-size: 0.875rem;
}

::file-selector-button {
    height: 40px;
    margin-inline-end: 12px;
    padding-inline: 14px;
    border: 0;
    border-radius: 8px;
    background: var(--strong-fill);
    color: inherit;
    font: inherit;
    font-weight: 600;
}

.field-with-button {
    display: grid;
    grid-template: auto auto auto / minmax(0, 1fr) auto;
    column-gap: 10px;
}

.field-with-button > .field {
    grid-row: 1 / -1;
    grid-template-rows: subgrid;
}

.field-with-button > .button {
    grid-area: 2 / 2;
    align-self: center;
}

.field-error {
    color: var(--error);
    font-size: 0.8125rem;
}

/* A label around a radio button and its explanation. */
.choice {
    display: flex;
    align-items: center;
    gap: 14px;
    padding: 10px 16px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--soft-fill);
    cursor: pointer;
}

.choice:has(:checked) {
    border-color: var(--accent);
    background: color-mix(in srgb, var(--accent) 18%, transparent);
}

.choice input {
    flex: none;
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--accent-text);
}

.choice .hint {
    display: block;
    font-weight: 400;
}

/* A button with role="switch". Its track is 50 by 30 inside a target 48 high. */
.toggle {
    position: relative;
    flex: none;
    width: 50px;
    height: 48px;
    padding: 0;
    border: 0;
    border-radius: 14px;
    background: none;
    cursor: pointer;
}

.toggle::before,
.toggle::after {
    position: absolute;
    border-radius: 999px;
    content: '';
}

.toggle::before {
    inset: 9px 0;
    background: rgb(255 255 255 / 20%);
}

.toggle::after {
    top: 11px;
    inset-inline-start: 2px;
    width: 26px;
    height: 26px;
    background: var(--on-accent);
}

.toggle[aria-checked='true']::before {
    background: var(--accent);
}

.toggle[aria-checked='true']::after {
    inset-inline-start: 22px;
}

/* An element with `popover`, opened by a button's `popovertarget`, so it needs no script. */
.dialog {
    width: min(380px, 100vw - 40px);
    max-height: calc(100dvh - 40px);
    padding: 22px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--raised);
    color: inherit;
}

/* A click beside a dialog closes it, and must not also press what lies under the scrim. */
body:has(.dialog:popover-open) {
    pointer-events: none;
}

.dialog:popover-open {
    pointer-events: auto;
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
}

.dialog::backdrop {
    background: var(--scrim);
}

.dialog-buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 10px;
}
