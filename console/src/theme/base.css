@import '@fontsource/noto-sans-jp/400.css';
@import '@fontsource/noto-sans-jp/700.css';
@import './theme.css';

* {
  box-sizing: border-box;
  scrollbar-width: thin;
  scrollbar-color: var(--control-line) transparent;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    var(--size-body) / 1.5 'Noto Sans JP',
    system-ui,
    sans-serif;
  accent-color: var(--accent);
  word-break: auto-phrase;
}

h1,
h2,
h3,
p,
ol,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:where(input[type='checkbox']) {
  width: 16px;
  height: 16px;
  margin: 0;
  cursor: pointer;
}

svg {
  flex: none;
}

kbd {
  padding: 1px 6px;
  border: 1px solid var(--line);
  border-radius: 4px;
  background: var(--surface);
  font: inherit;
  font-size: var(--size-caption);
}

::placeholder {
  color: var(--muted);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
