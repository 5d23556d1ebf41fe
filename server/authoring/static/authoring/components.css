.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.stack-wide {
  gap: 24px;
}

.row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.row-spread {
  justify-content: space-between;
}

.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 20px;
  box-shadow: var(--card-shadow);
  padding: 20px;
}

.control {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 12px;
  color: var(--text);
  cursor: pointer;
  display: inline-flex;
  font-weight: 600;
  gap: 6px;
  justify-content: center;
  min-height: 38px;
  padding: 0 14px;
  transition: background-color 120ms;

  &:hover {
    background: var(--tint);
  }

  &.control-primary,
  &[aria-current] {
    background: var(--primary);
    border-color: var(--primary);
    color: var(--on-primary);
  }

  &.control-danger {
    color: var(--danger);
  }
}

.text-link {
  color: var(--text);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.badge {
  background: var(--tint);
  border-radius: 999px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  line-height: 18px;
  padding: 3px 10px;
  white-space: nowrap;
}

.badge-published {
  background: var(--success-tint);
  color: var(--success);
}

.warning-message,
.badge-in_review,
.badge-untranslated,
.badge-unconfirmed {
  background: var(--warning-tint);
  color: var(--warning);
}

.error-message,
.badge-unknown,
.badge-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.warning-message,
.error-message {
  border-radius: 12px;
  overflow-wrap: anywhere;
  padding: 10px 12px;
}

.empty-state {
  align-items: center;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 36px 16px;
  text-align: center;

  > .material-symbols-outlined {
    background: var(--tint);
    border-radius: 50%;
    color: var(--text);
    font-size: 28px;
    padding: 14px;
  }
}

.lesson-summary {
  align-items: center;
  display: flex;
  gap: 14px;
  text-align: left;

  strong {
    color: var(--text);
    display: block;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
}

.cover {
  align-items: center;
  background: #486581;
  border-radius: 10px;
  color: #ffffff;
  display: flex;
  flex: none;
  height: 45px;
  justify-content: center;
  object-fit: cover;
  overflow: hidden;
  width: 80px;
}

.field-grid {
  column-gap: 16px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
}

.form-page {
  max-width: 714px;
}

.control-key {
  border-radius: 8px;
  font-family: var(--font-romanisation), sans-serif;
  font-size: 15px;
  font-weight: 400;
  min-height: 30px;
  padding: 0 10px;
}

.meaning-row {
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr) 150px auto;
}

.select-field {
  align-items: center;
  display: flex;
  position: relative;

  select {
    appearance: none;
  }

  .material-symbols-outlined {
    pointer-events: none;
    position: absolute;
    right: 12px;
  }
}

.romanisation-widget,
.meanings-widget {
  gap: 8px;
  max-width: 672px;
  width: 100%;
}

.tabs {
  background: var(--tint);
  border-radius: 14px;
  display: flex;
  flex-wrap: wrap;
  padding: 4px;

  a {
    border-radius: 10px;
    font-weight: 600;
    padding: 6px 14px;
  }

  a:hover {
    color: var(--text);
  }

  a[aria-current] {
    background: var(--surface);
    color: var(--text);
  }
}
