@tailwind base;
@tailwind components;
@tailwind utilities;

html,
body,
#root {
  height: 100%;
  background: theme('colors.page');
  color-scheme: dark;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid theme('colors.white');
  outline-offset: -2px;
}

/* A field shows focus with its own lime box. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
