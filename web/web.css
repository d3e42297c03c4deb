@import './fonts.css';

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  background: rgb(var(--page));
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
:root.dark {
  color-scheme: dark;
}
* {
  scrollbar-width: thin;
}
:focus-visible {
  outline: 2px solid rgb(var(--info));
  outline-offset: -2px;
}
:is(input, textarea, select):focus-visible {
  outline-color: rgb(var(--action));
}

/* On a narrow screen, the clock icon would cover a 12-hour time's AM or PM. */
@media (max-width: 380px) {
  input[type='time']::-webkit-calendar-picker-indicator {
    display: none;
  }
}
