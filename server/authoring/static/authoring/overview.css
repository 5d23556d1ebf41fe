.statistics {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));

  a:hover {
    background: var(--tint);
  }

  strong {
    color: var(--text);
    display: block;
    font-size: 36px;
    line-height: 48px;
  }
}

.overview-columns {
  align-items: start;
  display: grid;
  gap: 16px;

  @container (min-width: 980px) {
    grid-template-columns: repeat(3, 1fr);

    > :first-child {
      grid-column: span 2;
    }
  }
}

.overview-lesson {
  border-radius: 14px;
  margin: 0 -8px;
  padding: 8px;

  > .problem-badges {
    flex: 1 1 200px;
    gap: 4px;
    justify-content: flex-end;
  }

  &:hover {
    background: var(--tint);
  }
}
