.top-bar,
.page {
    max-width: 1040px;
    margin-inline: auto;
    padding-inline: 20px;
}

.top-bar {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px 20px;
    padding-block: 16px;
}

.brand {
    display: inline-flex;
    align-items: center;
    gap: 10px;
    min-height: 48px;
    color: var(--text);
    font-size: 1.125rem;
    font-weight: 700;
    text-decoration: none;
}

.brand img {
    width: 30px;
    height: 30px;
}

.tabs {
    display: flex;
    max-width: 100%;
    padding: 4px;
    border-radius: 999px;
    background: var(--track);
    overflow-x: auto;
}

.tabs a {
    display: flex;
    flex: auto;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    padding-inline: 18px;
    border-radius: 999px;
    color: var(--secondary);
    font-weight: 500;
    text-decoration: none;
    white-space: nowrap;
    transition: color var(--motion);
}

.tabs a:hover {
    color: var(--text);
}

.tabs a[aria-current] {
    background: var(--accent);
    color: var(--on-accent);
}

.page,
.stack,
.card {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
}

.page {
    gap: 24px;
    padding-block: 16px 64px;
}

/* One form or one message, alone on the page. */
.page.narrow {
    max-width: 460px;
    padding-top: clamp(16px, 9vh, 120px);
}

.page-header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 14px;
}

.grow {
    flex: 1;
    min-width: 0;
}

.page-header .grow {
    flex-basis: 170px;
}

.stack {
    gap: 12px;
}

.stack.tight {
    gap: 6px;
}

.stack.loose {
    gap: 24px;
}

.columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: start;
    gap: 24px;
}

.tiles {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
    gap: 12px;
}

.cluster {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 10px;
}

.card {
    gap: 16px;
    padding: 18px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--card);
}

form.card {
    border-radius: 24px;
    background: var(--faint-fill);
}

a.card {
    align-content: space-between;
    color: inherit;
    text-decoration: none;
    transition: background var(--motion);
}

a.card:hover {
    background: var(--raised);
}

@media (min-width: 800px) {
    .columns {
        grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    }

    .columns.even {
        grid-template-columns: repeat(2, minmax(0, 1fr));
    }
}

@media (max-width: 600px) {
    .top-bar + .page.narrow {
        padding-top: 16px;
    }

    .page-header .round + .grow h1 {
        font-size: 1.25rem;
    }

    .tabs {
        width: 100%;
    }

    .tabs a {
        padding-inline: 10px;
        font-size: 0.8125rem;
    }
}
