.locked {
    display: flex;
    padding-left: 1px;
    color: var(--sectionLabel);
}

.rowActions {
    display: flex;
    justify-content: flex-end;
}

.rowActions [data-overrides] {
    position: relative;
}

.rowActions [data-overrides]::after {
    position: absolute;
    top: 3px;
    right: 3px;
    width: 7px;
    height: 7px;
    border-radius: 50%;
    background: var(--accentText);
    content: '';
}

.details {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 24px;
    padding-left: 38px;
}

.detail {
    display: flex;
    align-items: center;
    gap: 10px;
    white-space: nowrap;
}

.detail input {
    width: 130px;
}

.bar {
    display: flex;
    align-items: center;
    gap: 10px;
}

.bar p {
    flex: 1;
}
