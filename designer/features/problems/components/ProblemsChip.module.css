.chip {
    display: flex;
    flex: none;
    align-items: center;
    gap: 6px;
    height: 34px;
    margin-right: 8px;
    padding: 0 12px;
    border: 1px solid color-mix(in srgb, currentColor 27%, transparent);
    border-radius: 20px;
    background: color-mix(in srgb, currentColor 8%, transparent);
    font-family: var(--medium);
}

.chip:hover {
    border-color: currentColor;
}
