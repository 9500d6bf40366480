/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}
