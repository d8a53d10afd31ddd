@font-face {
    font-family: Sora;
    font-weight: 400;
    font-display: swap;
    src: url('../fonts/Sora-Regular.ttf');
}

@font-face {
    font-family: Sora;
    font-weight: 500;
    font-display: swap;
    src: url('../fonts/Sora-Medium.ttf');
}

@font-face {
    font-family: Sora;
    font-weight: 600;
    font-display: swap;
    src: url('../fonts/Sora-SemiBold.ttf');
}

@font-face {
    font-family: Sora;
    font-weight: 700;
    font-display: swap;
    src: url('../fonts/Sora-Bold.ttf');
}

/* The app's colour table. */
:root {
    color-scheme: dark;
    --background: #09091a;
    --card: #13132a;
    --sheet: #0f1028;
    --raised: #1a1b2e;
    --scrim: rgb(0 0 0 / 55%);
    --border: rgb(255 255 255 / 8%);
    --faint-fill: rgb(255 255 255 / 4%);
    --soft-fill: rgb(255 255 255 / 5%);
    --track: rgb(255 255 255 / 6%);
    --strong-fill: rgb(255 255 255 / 10%);
    --accent: #8947ca;
    --accent-text: #c9a8f0;
    --on-accent: #ffffff;
    --running: #44c8ca;
    --text: #ededf5;
    --secondary: rgb(237 237 245 / 60%);
    --section-label: #9199ba;
    --good: #4caf50;
    --warning: #ffa726;
    --error: #ef5350;
    --on-status: #09091a;
    --motion: 160ms;
}

/* A tone colours a chip, a banner or an icon well. */
.good {
    --tone: var(--good);
}

.warning {
    --tone: var(--warning);
}

.error {
    --tone: var(--error);
}

.accent {
    --tone: var(--accent-text);
}

.running {
    --tone: var(--running);
}

*,
*::before,
*::after {
    box-sizing: border-box;
}

body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
        400 0.875rem/1.55 Sora,
        system-ui,
        sans-serif;
    overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
    margin: 0;
}

h1 {
    font-size: 2rem;
    font-weight: 700;
    line-height: 1.2;
    letter-spacing: -0.02em;
}

h2 {
    font-size: 1.25rem;
    font-weight: 600;
    line-height: 1.3;
}

h3,
.title {
    font-size: 1rem;
    font-weight: 600;
}

strong {
    font-weight: 600;
}

a {
    color: var(--accent-text);
    text-underline-offset: 3px;
}

:focus-visible {
    outline: 2px solid var(--accent-text);
    outline-offset: 2px;
}

code,
.mono {
    font-family: ui-monospace, Menlo, Consolas, monospace;
    overflow-wrap: anywhere;
}

time {
    white-space: nowrap;
}

.dim {
    color: var(--secondary);
}

.hint {
    color: var(--secondary);
    font-size: 0.8125rem;
}

.section-label {
    color: var(--section-label);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 1.4px;
    text-transform: uppercase;
}

.lucide {
    flex: none;
    width: 20px;
    height: 20px;
}

@media (prefers-reduced-motion: reduce) {
    :root {
        --motion: 0ms;
    }
}
