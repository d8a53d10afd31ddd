.dialog {
    max-width: calc(100vw - 48px);
    max-height: calc(100vh - 48px);
    padding: 0;
    border: 1px solid var(--strongFill);
    border-radius: 20px;
    background: var(--sheet);
    color: inherit;
    box-shadow: 0 24px 80px var(--scrim);
}

.dialog[open] {
    display: flex;
    flex-direction: column;
}

.dialog::backdrop {
    background: var(--scrim);
}

.title {
    padding: 22px 60px 12px 22px;
    overflow-wrap: anywhere;
}

.close {
    position: absolute;
    top: 18px;
    right: 16px;
}

.body {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: 2px 22px 22px;
    overflow-y: auto;
}

.actions {
    display: flex;
    justify-content: flex-end;
    gap: 10px;
    padding: 0 22px 22px;
}
