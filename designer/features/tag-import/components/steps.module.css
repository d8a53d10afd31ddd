.fileLine {
    display: flex;
    align-items: center;
    gap: 8px;
    white-space: nowrap;
}
.fileLine > svg {
    color: var(--accentText);
}

.footnote {
    flex: 1;
    align-self: center;
    color: var(--secondary);
}
.wanted {
    color: var(--accentText);
}

.questions {
    display: flex;
    gap: 32px;
}
.questions > section {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 14px;
    min-width: 0;
}
.questions > section:first-child {
    flex: 1.9;
}
.questions > section:empty {
    display: none;
}

.matches {
    display: grid;
    gap: 8px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
}
.match {
    display: grid;
    grid-template-columns: 140px 200px minmax(0, 1fr);
    align-items: center;
    gap: 14px;
}

.preview {
    display: flex;
    gap: 22px;
    height: min(640px, 100vh - 230px);
}
.preview > aside {
    display: flex;
    flex: 0 0 250px;
    flex-direction: column;
    gap: 16px;
    min-width: 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
}

.advice {
    margin-top: auto;
    color: var(--secondary);
    font-size: 12px;
}
