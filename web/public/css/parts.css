:where(.chip, .banner, .well) {
    --tone: var(--section-label);
}

.chip,
.banner {
    border: 1px solid color-mix(in srgb, var(--tone) 27%, transparent);
    background: color-mix(in srgb, var(--tone) 8%, transparent);
}

.chip {
    display: inline-flex;
    flex: none;
    align-items: center;
    gap: 6px;
    padding: 8px 12px;
    border-radius: 20px;
    color: var(--tone);
    font-size: 0.8125rem;
    font-weight: 500;
    line-height: 1.2;
    white-space: nowrap;
}

.chip .lucide {
    width: 15px;
    height: 15px;
}

.banner {
    display: flex;
    gap: 12px;
    padding: 14px 16px;
    border-radius: 16px;
}

.banner > .lucide {
    margin-top: 1px;
    color: var(--tone);
}

.well {
    display: grid;
    flex: none;
    place-items: center;
    width: 40px;
    height: 40px;
    border-radius: 50%;
    background: color-mix(in srgb, var(--tone) 14%, transparent);
    color: var(--tone);
    font-weight: 600;
}

.row {
    display: flex;
    align-items: center;
    gap: 14px;
}

/* Its buttons move under its text when space is short. */
.row.wraps {
    flex-wrap: wrap;
}

.row.wraps > .grow {
    flex-basis: 200px;
}

/* Once wrapped, it lines up with the text beside the row's icon well. */
.row-actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-inline-start: 54px;
}

.row-actions .button:not(.round) {
    padding-inline: 14px;
    font-size: 0.875rem;
}

.card.rows {
    gap: 0;
    padding-block: 2px;
    list-style: none;
}

.rows > * {
    padding-block: 16px;
}

.rows > * + * {
    border-top: 1px solid var(--border);
}

/* A link, code or fingerprint to copy. */
.copyable {
    display: block;
    padding: 14px 16px;
    border-radius: 12px;
    background: var(--background);
    user-select: all;
}

.copyable.large {
    font-size: clamp(1.25rem, 6vw, 2rem);
    font-weight: 700;
    letter-spacing: 0.06em;
    text-align: center;
}

/* Four groups to a line. */
.fingerprint {
    display: block;
    max-width: 20ch;
}

.steps {
    display: grid;
    gap: 8px;
    padding-inline-start: 22px;
}

.steps ::marker {
    color: var(--accent-text);
    font-weight: 600;
}

.card.empty {
    justify-items: center;
    gap: 8px;
    padding-block: 48px;
    text-align: center;
}

.empty > .lucide {
    width: 32px;
    height: 32px;
    color: var(--section-label);
}

.empty .hint {
    max-width: 380px;
}

.empty .button {
    margin-top: 12px;
}

table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
}

th,
td {
    padding-block: 12px;
    padding-inline: 0 16px;
    text-align: start;
}

th {
    color: var(--section-label);
    font-size: 0.75rem;
    font-weight: 600;
}

td {
    border-top: 1px solid var(--border);
}
