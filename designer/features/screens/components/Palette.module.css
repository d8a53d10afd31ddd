.palette {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 10px;
    min-height: 0;
    padding: 12px 10px 0;
    border-top: 1px solid var(--border);
    user-select: none;
}

.kinds {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
    padding-bottom: 10px;
    overflow: hidden auto;
}

.kind {
    position: relative;
    height: 86px;
    border-radius: 12px;
    background: var(--background);
}

.kind > button {
    position: absolute;
    inset: 0;
    padding-top: 60px;
    border: 1px solid var(--border);
    border-radius: 12px;
    color: var(--secondary);
    font-size: 10.5px;
    text-align: center;
    white-space: nowrap;
    cursor: grab;
    touch-action: none;
}

.kind > button:hover {
    border-color: var(--accent);
    color: var(--text);
}

.thumbnail {
    position: absolute;
    top: 34px;
    left: 50%;
    translate: -50% -50%;
}

.tags {
    position: relative;
    flex: 1;
    overflow-y: auto;
}

.tag {
    position: absolute;
    display: grid;
    align-content: center;
    width: 100%;
    padding: 0 10px;
    border-radius: 10px;
    cursor: grab;
}

.tag:hover {
    background: var(--softFill);
}

.tag small {
    font-size: 11px;
}
