/* A lone tab waits a moment for the lock too, and should not flash this. */
.notice {
    margin: auto;
    animation: appear 200ms 400ms both;
}

@keyframes appear {
    from {
        opacity: 0;
    }
}
