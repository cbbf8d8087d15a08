.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 430px;
  max-height: 100%;
  overflow-y: auto;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }

  img {
    width: 40px;
  }

  h1 {
    margin: 0;
    font-size: 20px;
    line-height: 1.15;
  }

  small {
    display: block;
    color: var(--secondary-text);
    font-size: 13px;
    font-weight: 400;
  }

  section {
    display: grid;
    gap: 6px;
    padding: 12px 16px 14px;
    border-radius: 16px;
    background: var(--surface);
  }

  h2 {
    margin: 0;
    font-size: 14px;
  }

  p {
    margin: 2px 0;
    color: var(--secondary-text);
    font-size: 12px;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 13px;
    table-layout: fixed;
  }

  tr > :first-child {
    width: 108px;
  }

  th,
  td {
    height: 24px;
    padding: 0;
    text-align: start;
  }

  th {
    color: var(--secondary-text);
    font-weight: 400;
  }

  tbody tr {
    border-top: 1px solid var(--control);
  }

  mark {
    padding: 1px 8px;
    border-radius: 10px;
    background: #ffe3a3;
    color: #4a3000;
    font-size: 12px;
  }
}

.field {
  display: grid;
  grid-template-columns: 108px 1fr;
  align-items: center;
  font-size: 13px;

  > span {
    color: var(--secondary-text);
  }

  button,
  select,
  .segments label {
    flex: auto;
    height: 30px;
    padding: 0 6px;
    border: 0;
    border-radius: 8px;
    background: var(--control);
    color: inherit;
    font: inherit;
    font-weight: 500;
    white-space: nowrap;
    cursor: pointer;
  }

  button:hover {
    color: var(--accent);
  }

  button:active {
    opacity: 0.6;
  }
}

.buttons {
  display: flex;
  gap: 6px;
}

.segments {
  display: flex;
  border-radius: 8px;
  background: var(--control);

  &:has(:disabled) {
    opacity: 0.45;
  }

  label {
    position: relative;
    display: grid;
    place-items: center;
  }

  label:has(:checked) {
    background: var(--accent);
    color: var(--on-accent);
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--text);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: inherit;
  }
}

@media (width < 430px) {
  .field {
    grid-template-columns: 1fr;
    gap: 2px;
  }
}
