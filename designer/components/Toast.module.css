.toast {
    inset: auto 0 24px;
    max-width: 520px;
    padding: 0;
    border: 0;
    border-radius: 14px;
    background: none;
    color: inherit;
    box-shadow: 0 12px 40px var(--scrim);
}
