.banner {
    display: flex;
    flex: none;
    gap: 10px;
    padding: 10px 12px;
    border: 1px solid color-mix(in srgb, var(--tone) 27%, transparent);
    border-radius: 14px;
    background: color-mix(in srgb, var(--tone) 8%, var(--sheet));
}

.banner > button {
    align-self: center;
}

.words {
    flex: 1;
    overflow-wrap: anywhere;
}

.title {
    font-family: var(--semibold);
}
