.button,
.iconButton {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    transition:
        background-color 160ms,
        filter 160ms;
}

.button {
    height: 36px;
    padding: 0 14px;
    gap: 7px;
    border-radius: 11px;
    font-family: var(--semibold);
    white-space: nowrap;
}

.button:enabled:hover {
    filter: brightness(1.15);
}

.button:enabled:active,
.iconButton:enabled:active {
    opacity: 0.7;
}

.primary {
    background: var(--accent);
    color: var(--onAccent);
}

.secondary {
    background: var(--strongFill);
}

.secondary:enabled:hover {
    background: color-mix(in srgb, var(--text) 16%, transparent);
}

.danger {
    background: var(--error);
    color: var(--onStatus);
}

.plain {
    padding: 0 10px;
    color: var(--accentText);
}

.iconButton {
    width: 32px;
    height: 32px;
    border-radius: 9px;
    color: var(--secondary);
}

.plain:enabled:hover,
.iconButton:enabled:hover {
    background: var(--track);
}

.iconButton:enabled:hover {
    color: var(--text);
}

.iconButton[aria-pressed='true']:enabled {
    background: color-mix(in srgb, var(--accent) 25%, transparent);
    color: var(--accentText);
}
