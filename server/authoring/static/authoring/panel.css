.panel {
  border-top: 1px solid var(--border);
  grid-column: 1 / -1;
  margin-top: 14px;
  padding: 14px 6px 4px;

  textarea[lang='th'] {
    font-size: 20px;
  }
}

.clusters {
  gap: 2px;

  [lang='th'] {
    color: var(--text);
    font-size: 34px;
    font-weight: 600;
  }

  .control {
    border-style: dashed;
    color: var(--text-muted);
    margin: 0 3px;
    padding: 0 4px;
  }
}

.panel-section {
  border: 1px solid var(--border);
  border-radius: 14px;

  summary {
    color: var(--text);
    cursor: pointer;
    display: list-item;
    font-weight: 600;
    padding: 10px 14px;
  }

  form {
    padding: 4px 14px 14px;
  }
}

.reading .romanisation {
  font-size: 17px;
  font-weight: 600;
}

.meaning-option {
  align-items: baseline;
  border-radius: 10px;
  color: var(--text);
  cursor: pointer;
  display: flex;
  gap: 10px;
  padding: 6px 10px;

  &:hover,
  &:has(:checked) {
    background: var(--tint);
  }
}

.time-field {
  position: relative;

  button {
    cursor: pointer;
    position: absolute;
    right: 0;
    top: 0;
  }
}

.workspace:has(#player-error:not([hidden])) [data-time-field] {
  display: none;
}
