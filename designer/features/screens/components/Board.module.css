.surface {
    display: flex;
    width: max-content;
    min-width: 100%;
    min-height: 100%;
    padding: 28px;
    outline: none;
    user-select: none;
    touch-action: none;
}

.extent {
    position: relative;
    margin: auto;
}

/* --px is one pixel of the monitor, so that marks keep their size at any zoom. */
.screen {
    --px: calc(1px / var(--zoom));
    position: absolute;
    border-radius: calc(6 * var(--px));
    background-color: var(--background);
    box-shadow:
        0 0 0 var(--px) var(--strongFill),
        0 20px 60px var(--scrim);
    transform: scale(var(--zoom));
    transform-origin: 0 0;
}

.grid {
    background-image: radial-gradient(circle, var(--strongFill) 0.8px, transparent 1px);
    background-position: 5px 5px;
    background-size: 10px 10px;
}

/* A drag shifts this boxless parent, and the selected elements inherit the shift. None is rendered or laid out again. */
.elements {
    display: contents;
}

.element {
    position: absolute;
    contain: layout size;
    cursor: move;
}

.element[aria-pressed='true'] {
    translate: inherit;
}

/* Under it, a moving pointer is not tested against every element. */
.shield {
    position: absolute;
    inset: 0;
    cursor: move;
}

.element:hover,
.element[aria-pressed='true'] {
    box-shadow: 0 0 0 var(--px) var(--accentText);
}

.ghost,
.frame,
.guide,
.marquee,
.flag,
.readout,
.invitation {
    position: absolute;
    pointer-events: none;
}

.ghost {
    opacity: 0.75;
}

.ghost,
.frame,
.marquee {
    box-shadow: 0 0 0 var(--px) var(--accentText);
}

.marquee {
    background: color-mix(in srgb, var(--accent) 18%, transparent);
}

.guide {
    min-width: var(--px);
    min-height: var(--px);
    background: var(--running);
}

.invitation {
    inset: 0;
    display: grid;
    place-items: center;
    color: var(--secondary);
    font-size: calc(13 * var(--px));
}

.handle,
.readout {
    transform: translate(-50%, -50%) scale(calc(1 / var(--zoom)));
}

.flag {
    top: 0;
    left: calc(100% - 28px);
    transform: translate(-50%, -50%) scale(min(1 / var(--zoom), 1.8));
    display: grid;
    place-items: center;
    width: 19px;
    height: 19px;
    border-radius: 50%;
    color: var(--onStatus);
}

.readout {
    top: calc(100% + 20 * var(--px));
    left: 50%;
    padding: 2px 8px;
    border-radius: 6px;
    background: var(--accent);
    color: var(--onAccent);
    font-size: 11px;
    white-space: nowrap;
}

.handle {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 9px;
    height: 9px;
    border: 1.5px solid var(--accent);
    border-radius: 3px;
    background: var(--onAccent);
    pointer-events: auto;
}

.handle::after {
    content: '';
    position: absolute;
    inset: -4px;
}

.handle[data-handle*='n'] {
    top: 0;
    cursor: ns-resize;
}

.handle[data-handle*='s'] {
    top: 100%;
    cursor: ns-resize;
}

.handle[data-handle*='w'] {
    left: 0;
    cursor: ew-resize;
}

.handle[data-handle*='e'] {
    left: 100%;
    cursor: ew-resize;
}

.handle[data-handle='nw'],
.handle[data-handle='se'] {
    cursor: nwse-resize;
}

.handle[data-handle='ne'],
.handle[data-handle='sw'] {
    cursor: nesw-resize;
}
