.frame {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 12px;
    min-width: 0;
}

.tools {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
}
.tools > :last-child {
    flex: 0 1 300px;
}

.box,
.headerBox {
    display: flex;
    align-items: center;
    gap: 8px;
}

.status {
    justify-self: start;
    padding: 2px 9px;
    border-radius: 999px;
    background: color-mix(in srgb, currentColor 12%, transparent);
    font: 11px/1.5 var(--semibold);
}
.added {
    color: var(--running);
}
.updated {
    color: var(--accentText);
}
.unchanged {
    color: var(--sectionLabel);
}
.skipped {
    color: var(--warning);
}

.area {
    margin-left: 4px;
    color: var(--secondary);
    font-size: 12px;
}

/* Under the name. */
.note {
    margin: -8px 0 2px 206px;
    color: var(--secondary);
    font-size: 12px;
    overflow-wrap: anywhere;
}
