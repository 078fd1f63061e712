@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset outranks placeholderTextColor, with a grey that is too faint in the light theme. */
input::placeholder,
textarea::placeholder {
  color: rgb(var(--muted));
}

/* The stack hides a covered screen with display: none, where a list measures nothing and loses its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
