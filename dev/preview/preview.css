/* What a browser does and a phone does not: a drag selects text, and a field draws its own focus ring. */
body {
    user-select: none;
}

input {
    outline: none;
}
