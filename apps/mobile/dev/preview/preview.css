/* On a phone, a multiline field starts at one line and grows. */
textarea {
  field-sizing: content;
}
