.page {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 14px;
    min-width: 0;
    padding: 20px;
}

.header {
    display: flex;
    align-items: flex-end;
    gap: 10px;
}

.title {
    flex: 1;
    white-space: nowrap;
}
