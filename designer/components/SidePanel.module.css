.panel {
    display: flex;
    flex: none;
    flex-direction: column;
    width: clamp(288px, 23vw, 340px);
    border-left: 1px solid var(--border);
    background: var(--sheet);
}

.header {
    display: flex;
    flex: none;
    align-items: center;
    height: 49px;
    padding: 0 10px 0 16px;
    border-bottom: 1px solid var(--border);
}

.header h3 {
    flex: 1;
}

.body {
    display: flex;
    flex-direction: column;
    gap: 14px;
    padding: 16px;
    overflow-y: auto;
}

.body > h4 {
    margin: 4px -16px -2px;
    padding: 16px 16px 0;
    border-top: 1px solid var(--border);
}
