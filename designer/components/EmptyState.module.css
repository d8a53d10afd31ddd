.empty {
    display: grid;
    justify-items: center;
    gap: 8px;
    max-width: 500px;
    margin: auto;
    padding: 32px 20px;
    text-align: center;
}

.icon {
    display: grid;
    place-items: center;
    width: 64px;
    height: 64px;
    margin-bottom: 6px;
    border-radius: 50%;
    background: var(--softFill);
    color: var(--sectionLabel);
}

.actions {
    display: flex;
    gap: 10px;
    margin-top: 12px;
}
