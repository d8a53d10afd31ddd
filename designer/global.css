* {
    box-sizing: border-box;
    scrollbar-width: thin;
    scrollbar-color: var(--strongFill) transparent;
}

html,
body,
#root {
    height: 100%;
}

body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
        13px/1.45 var(--regular),
        sans-serif;
    font-synthesis: none;
}

#root {
    display: flex;
    flex-direction: column;
    min-width: 1024px;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
fieldset {
    margin: 0;
    padding: 0;
    border: 0;
}

ul,
ol {
    list-style: none;
}

h1 {
    font: 26px/1.25 var(--bold);
}

h2 {
    font: 18px/1.3 var(--semibold);
}

h3,
strong {
    font: 14px/1.4 var(--semibold);
}

button,
input,
select,
textarea {
    color: inherit;
    font: inherit;
}

button {
    padding: 0;
    border: 0;
    background: none;
    text-align: start;
    cursor: pointer;
}

button:disabled {
    opacity: 0.4;
    cursor: default;
}

input:is([type='checkbox'], [type='radio']) {
    display: grid;
    flex: none;
    place-content: center;
    width: 17px;
    height: 17px;
    margin: 1px 0;
    border: 1.5px solid color-mix(in srgb, var(--sectionLabel) 70%, transparent);
    border-radius: 5px;
    appearance: none;
    cursor: pointer;
    outline-offset: 2px;
}

input[type='radio'] {
    border-radius: 50%;
}

input[type]:checked {
    border-color: var(--accent);
    background: var(--accent);
}

input[type]:disabled {
    opacity: 0.6;
    cursor: default;
}

input[type='checkbox']:checked::after {
    content: '';
    width: 5px;
    height: 9px;
    border: solid var(--onAccent);
    border-width: 0 2px 2px 0;
    transform: translateY(-1px) rotate(45deg) scale(0.85);
}

input[type='radio']:checked::after {
    content: '';
    width: 7px;
    height: 7px;
    border-radius: 50%;
    background: var(--onAccent);
}

input[type='range'] {
    height: 6px;
    margin: 6px 0;
    border-radius: 3px;
    background: var(--strongFill);
    accent-color: var(--accentText);
    appearance: none;
}

svg {
    flex: none;
}

:focus-visible {
    outline: 2px solid var(--accentText);
    outline-offset: -1px;
}

.secondary {
    color: var(--secondary);
}

.mono {
    font-family: var(--mono), monospace;
}

.oneLine {
    min-width: 0;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.sectionLabel {
    color: var(--sectionLabel);
    font: 11px/1.45 var(--semibold);
    letter-spacing: 1.2px;
    text-transform: uppercase;
}
