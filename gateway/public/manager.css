.brand .dim {
    font-weight: 400;
}

#out-of-date[hidden] {
    display: none;
}

/* Nothing looks live once the gateway has stopped answering. */
.page:has(> #out-of-date:not([hidden])) [data-live] {
    filter: grayscale(1);
    opacity: 0.6;
}

.pair {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 2px 16px;
    overflow-wrap: anywhere;
}

/* Lines up with the text of the row above, past its icon well. */
.under-row {
    margin-inline-start: 54px;
}

.role {
    text-transform: capitalize;
}

.qr {
    display: grid;
    justify-items: center;
    gap: 14px;
    padding-top: 22px;
    text-align: center;
}

.qr svg {
    display: block;
    width: 244px;
    border-radius: 14px;
}

.qr .hint {
    max-width: 280px;
}

.hosts a {
    display: grid;
    place-items: center;
    min-height: 44px;
    padding-inline: 14px;
    border-radius: 999px;
    background: var(--strong-fill);
    color: var(--text);
    text-decoration: none;
}

.hosts a[aria-current] {
    background: var(--accent);
    color: var(--on-accent);
}

/* Four groups to a line, as the app shows them. */
.digest span {
    display: block;
    width: 20ch;
    margin-inline: auto;
    font-size: 1.125rem;
    text-align: center;
}

.two-lines {
    display: block;
    max-width: 40ch;
}

.counts {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(110px, 1fr));
    gap: 10px;
}

.counts > div {
    padding: 12px 14px;
    border-radius: 14px;
    background: var(--soft-fill);
}

.counts dd {
    font-size: 1.5rem;
    font-weight: 600;
}

.card.audit {
    padding-block: 4px;
}

.audit td {
    vertical-align: top;
    overflow-wrap: anywhere;
}

.audit .hint {
    display: block;
}

.audit .when {
    width: 11%;
    white-space: nowrap;
}

.audit .who,
.audit .what,
.audit .change {
    width: 21%;
}

.audit .outcome {
    padding-inline-end: 0;
}

.verdict {
    display: flex;
    align-items: center;
    gap: 6px;
    color: var(--tone, var(--text));
    font-weight: 500;
}

.verdict .lucide {
    width: 15px;
    height: 15px;
}

@media (max-width: 800px) {
    .audit thead {
        display: none;
    }

    .audit tr {
        display: grid;
        grid-template: 'what when' 'change change' 'who who' 'outcome outcome' / minmax(0, 1fr) auto;
        gap: 4px 12px;
        padding-block: 14px;
    }

    .audit tr + tr {
        border-top: 1px solid var(--border);
    }

    .audit tr > td[class] {
        width: auto;
        padding: 0;
        border: 0;
    }

    .audit .when {
        grid-area: when;
        text-align: end;
    }

    .audit .what {
        grid-area: what;
    }

    .audit .change {
        grid-area: change;
    }

    .audit .who {
        grid-area: who;
    }

    .audit .who .hint {
        display: inline;
    }

    .audit .outcome {
        grid-area: outcome;
    }
}

@media (max-width: 480px) {
    .well.optional {
        display: none;
    }

    .under-row {
        margin-inline-start: 0;
    }
}
