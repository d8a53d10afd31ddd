.list {
    min-height: 41px;
    overflow-y: auto;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--card);
}

.list li + li {
    border-top: 1px solid var(--border);
}

.place {
    display: flex;
    align-items: center;
    gap: 10px;
    width: 100%;
    padding: 10px 14px;
    border-radius: 13px;
    color: var(--secondary);
    outline-offset: -2px;
}

button.place:hover {
    background: var(--faintFill);
}

.words {
    display: grid;
    flex: 1;
    min-width: 0;
    color: var(--text);
    font-family: var(--medium);
}

.message {
    color: var(--secondary);
    font: 12px/1.5 var(--regular);
    overflow-wrap: anywhere;
}
