/* Removes browser decoration that a phone does not draw. */
input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its content on a phone. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

body {
  user-select: none;
}
