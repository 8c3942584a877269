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

/* React Native mirrors `textAlign` in a right-to-left layout, and react-native-web does not. */
html[dir='rtl'] [style*='text-align: left'] {
  text-align: right !important;
}

html[dir='rtl'] [style*='text-align: right'] {
  text-align: left !important;
}

html [style*='text-align: left'][style*='direction: '] {
  text-align: start !important;
}
