/* A browser ignores the `selectionColor` of a text input. */
::selection {
  background-color: var(--color-highlight);
}

/* Once compiled, Tailwind's placeholder rule also greys an empty input itself, and so its cursor. */
#root :placeholder-shown {
  color: var(--color-foreground);
}

/* A covered screen keeps its layout, as on a phone. At zero height, FlashList mounts extra rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's layout has no automatic minimum width, so a long word never pushes a sibling out. */
.flex-1 {
  min-width: 0;
}
