:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text-secondary);
  font: 1rem/1.6 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 20px 0;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 800;
}

main {
  flex: 1;
  padding: 16px 0 48px;
}

h1,
h2,
strong,
a {
  color: var(--text);
}

h1 {
  margin: 4px 0 12px;
  font-size: clamp(1.75rem, 6vw, 2.25rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.35;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

strong,
a {
  font-weight: 600;
}

a {
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.section-label {
  margin: 0;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.card {
  margin: 24px 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 6px 14px rgb(15 23 42 / 8%);
}

dt {
  color: var(--text);
  font-weight: 600;
}

dd {
  margin: 0;
}

dd + dt {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  padding: 12px 0 20px;
  border-top: 1px solid var(--border);
}

footer a {
  color: var(--text-muted);
  font-size: 0.875rem;
  line-height: 44px;
}
