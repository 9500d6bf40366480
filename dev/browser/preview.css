/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* Tailwind's preflight gives an empty field a fixed gray. */
input[placeholder]:placeholder-shown {
  color: var(--color-muted);
}
