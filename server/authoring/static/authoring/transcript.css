.workspace {
  accent-color: var(--primary);
  align-items: start;
  display: grid;
  gap: 24px;

  @container (min-width: 900px) {
    grid-template-columns: minmax(356px, 1fr) 2fr;

    > aside {
      position: sticky;
      top: 16px;
    }
  }
}

.token.htmx-request,
.control.htmx-request,
.htmx-request .control {
  opacity: 0.6;
}

.video {
  aspect-ratio: 16 / 9;
  /* YouTube requires a player of at least 200 by 200 pixels. */
  min-height: 200px;
  width: 100%;
}

.video-placeholder {
  background: #17324d;
  border-radius: 20px;
  color: #b4c5d6;
  gap: 4px;
  justify-content: center;
  padding: 16px 32px;

  strong,
  a {
    color: #ffffff;
  }
}

.legend {
  align-items: baseline;
  display: grid;
  font-size: 13px;
  gap: 12px;
  grid-template-columns: auto 1fr;
}

.menu {
  position: relative;

  form {
    position: absolute;
    right: 0;
    top: 42px;
    width: 300px;
    z-index: 10;
  }
}

.chip {
  border-radius: 999px;
  font-size: 13px;
  min-height: 34px;
  padding: 0 12px;

  .badge {
    margin-right: -6px;
    padding: 1px 7px;
  }
}

.line {
  border: 1px solid transparent;
  border-bottom-color: var(--border);
  column-gap: 8px;
  display: grid;
  grid-template-columns: 64px minmax(0, 1fr) auto;
  padding: 14px 12px;
  scroll-margin: 24px;

  &:has(.panel),
  &[aria-current] {
    background: var(--surface);
    border-color: var(--border);
    border-radius: 20px;
    box-shadow: var(--card-shadow);
  }

  &[aria-current] {
    border-color: var(--primary);
  }
}

.line-time {
  align-self: start;
  border-radius: 12px;
  color: var(--text);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  padding: 6px;
  text-align: left;
  white-space: nowrap;

  &:enabled:hover {
    background: var(--tint);
    cursor: pointer;
  }

  .hint {
    display: block;
    font-size: 12px;
  }
}

.line-english {
  margin-top: 8px;
  overflow-wrap: anywhere;
}

.line-edit {
  align-self: start;
  background: none;
  border-color: transparent;
  color: var(--text-muted);
  padding: 0 9px;
}

.tokens {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.token {
  border: 1px solid transparent;
  border-radius: 10px;
  font-size: 13px;
  overflow-wrap: anywhere;
  padding: 0 7px 4px;
  text-align: center;

  > * {
    display: block;
  }

  &:hover {
    border-color: var(--text-muted);
  }

  &[aria-expanded='true'] {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
  }
}

.token-caption {
  font-size: 11px;
  margin: 0 auto;
  max-width: 72px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.token-word,
.token-name {
  background: color-mix(in srgb, var(--tint) 60%, transparent);
}

.token-name {
  border: 1px dashed var(--text-muted);
}

.token-unknown {
  background: var(--danger-tint);
  color: var(--danger);
}

.token-unconfirmed {
  background: var(--warning-tint);
  color: var(--warning);
}

.toast {
  background: var(--danger);
  border-radius: 14px;
  color: var(--on-primary);
  font-weight: 500;
  inset: auto 24px 24px auto;
  max-width: 420px;
  padding: 12px 16px;
  pointer-events: none;
  position: fixed;
  z-index: 50;
}

.toast-success {
  animation: hide-toast 200ms 4s forwards;
  background: var(--primary);
}

@keyframes hide-toast {
  to {
    opacity: 0;
  }
}
