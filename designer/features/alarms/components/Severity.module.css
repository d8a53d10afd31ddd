.severity {
    display: flex;
    align-items: center;
    gap: 7px;
}
