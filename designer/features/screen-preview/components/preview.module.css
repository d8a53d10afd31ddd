.stage {
    display: grid;
    flex: 1;
    grid-template: 49px minmax(0, 1fr) / minmax(0, 1fr);
    min-width: 0;
}

.toolbar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 0 16px;
    border-bottom: 1px solid var(--border);
    background: var(--sheet);
}

.toolbar select {
    width: 220px;
}

.room {
    position: relative;
    overflow: clip;
    background: var(--raised);
}

.device {
    position: absolute;
    top: 50%;
    left: 50%;
    box-sizing: content-box;
    padding: 20px 0;
    border: 8px solid color-mix(in srgb, var(--text) 14%, var(--background));
    border-radius: 40px;
    background: var(--background);
    box-shadow: 0 20px 60px var(--scrim);
    translate: -50% -50%;
    user-select: none;
}

.fitted {
    position: relative;
    height: 100%;
    margin: 0 auto;
}

.placed {
    position: absolute;
}

.note {
    position: absolute;
    inset: auto 16px 16px;
    display: flex;
    justify-content: center;
}

.tag {
    display: grid;
    gap: 6px;
}

.value {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 96px;
    align-items: center;
    gap: 10px;
}

.value input {
    justify-self: end;
    text-align: end;
}

.name {
    overflow-wrap: anywhere;
}
