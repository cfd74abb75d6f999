/* A browser ignores the `selectionColor` of a text input. */
::selection {
  background-color: var(--color-highlight);
}

/* Once compiled, Tailwind's placeholder rule also greys an empty input itself, and so its cursor. */
#root :placeholder-shown {
  color: var(--color-foreground);
}
