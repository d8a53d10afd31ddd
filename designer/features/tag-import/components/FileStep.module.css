.dropZone {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 4px;
    padding: 32px 20px;
    border: 1.5px dashed color-mix(in srgb, var(--text) 24%, transparent);
    border-radius: 16px;
    background: var(--faintFill);
}
.dropZone > svg {
    margin-bottom: 8px;
    color: var(--accentText);
}
.dropZone > button {
    margin-top: 14px;
}
.over {
    border-color: var(--accentText);
    background: color-mix(in srgb, var(--accent) 14%, transparent);
}

.sources > div {
    display: grid;
    grid-template-columns: 110px 1fr;
    padding: 8px 2px;
    border-bottom: 1px solid var(--border);
}
.sources > div:last-child {
    padding-bottom: 0;
    border-bottom: 0;
}
.sources dt {
    font-family: var(--medium);
}
