:root {
  --page: light-dark(#e9eef5, #0a0c0f);
  --glow: light-dark(#cde4fb, #122b45);
  --surface: light-dark(#fff, #1a1d22);
  --raised: light-dark(#fff, #434952);
  --fill: light-dark(#f0f2f5, #2a2e35);
  --border: light-dark(#dde2e9, #363b43);
  --text: light-dark(#333, #eceef1);
  --muted: light-dark(#5f6670, #a9b0ba);
  --accent: light-dark(#1565c0, #90caf9);
  --accent-soft: light-dark(#e3f2fd, #17324a);
  --primary: light-dark(#1976d2, #64b5f6);
  --on-primary: light-dark(#fff, #06213a);
  --good: light-dark(#256e2a, #81c784);
  --good-soft: light-dark(#e8f5e9, #1c3320);
  --error: light-dark(#c62828, #ff8a80);
  --error-soft: light-dark(#ffebee, #42201f);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: radial-gradient(55% 70% at 48% 50%, var(--glow), transparent) fixed var(--page);
  color: var(--text);
  font-size: 14px;
  line-height: 20px;
}

h1,
h2,
strong {
  font-family: NotoSansJP_700Bold, sans-serif;
}

p,
small {
  color: var(--muted);
  font-size: 13px;
}

strong,
small {
  display: block;
}

svg {
  flex: none;
}

.studio {
  display: grid;
  grid-template: 'stage intro' auto 'stage panel' 1fr / 414px minmax(0, 390px);
  justify-content: center;
  gap: 12px clamp(16px, 3vw, 56px);
  padding-inline: 16px;
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.intro {
  grid-area: intro;
  padding-top: 20px;
}

.panel {
  grid-area: panel;
  padding-bottom: 20px;
}

@media (width >= 1180px) {
  .studio {
    grid-template: 'intro stage panel' / minmax(0, 340px) 414px minmax(0, 380px);
  }

  .column {
    align-content: safe center;
    height: 100vh;
    padding: 20px 4px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;

  img {
    width: 52px;
  }

  h1 {
    font-size: 24px;
    line-height: 30px;
  }
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(16 42 77 / 10%);

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    font-size: 14px;
  }

  h2 svg {
    color: var(--primary);
  }
}

.shortcuts {
  display: grid;
  margin: 0 -8px -6px;

  > * {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px;
    border-radius: 8px;
    color: var(--accent);
    text-align: start;
    text-decoration: none;
  }

  > :hover {
    background: var(--fill);
  }

  svg {
    box-sizing: content-box;
    padding: 8px;
    border-radius: 10px;
    background: var(--accent-soft);
  }
}

.message,
[role='status'],
[role='alert'] {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--fill);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

[role='status'] {
  background: var(--good-soft);
  color: var(--good);
}

[role='alert'] {
  background: var(--error-soft);
  color: var(--error);
}
