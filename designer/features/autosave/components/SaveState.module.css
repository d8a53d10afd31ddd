/* Every keystroke is unstored for a moment, which should not flicker. */
.kept[aria-busy='true'] {
    visibility: hidden;
    transition: visibility 0s 500ms;
}
