.page {
    display: flex;
    flex: 1;
    overflow-y: auto;
}

.columns {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 64px;
    width: 100%;
    margin: auto;
    padding: 28px 40px;
}

.main {
    display: grid;
    flex: 0 1 760px;
    gap: 24px;
}

.main h1 {
    margin-bottom: 6px;
    font-size: 32px;
}

.main > header p {
    font-size: 14px;
}

.title {
    display: grid;
    grid-template-columns: 1fr 180px;
    gap: 12px;
}

.steps {
    display: grid;
    gap: 10px;
}

.step {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 92px;
    padding: 12px 18px;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--card);
}

.step[aria-current='step'] {
    border-color: var(--accent);
}

.words {
    display: grid;
    flex: 1;
    gap: 2px;
}

.words p {
    max-width: 350px;
}

.action {
    display: grid;
    width: 160px;
}

.number {
    display: grid;
    flex: none;
    place-items: center;
    width: 36px;
    height: 36px;
    margin-right: 4px;
    border-radius: 50%;
    background: var(--strongFill);
    font: 14px var(--semibold);
}

.step[aria-current='step'] .number {
    background: var(--accent);
    color: var(--onAccent);
}

.done {
    background: color-mix(in srgb, var(--running) 18%, transparent);
    color: var(--running);
}

.phone {
    display: flex;
    flex: none;
    flex-wrap: wrap;
    gap: 10px;
    width: 324px;
    padding: 20px 14px 24px;
    border: 8px solid var(--raised);
    border-radius: 42px;
    box-shadow: 0 0 0 1px var(--strongFill);
}

@media (max-width: 1280px) {
    .phone {
        display: none;
    }
}
