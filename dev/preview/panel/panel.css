#dev-tools {
  font:
    12px/1.5 JetBrainsMono-Regular,
    monospace;
  color: #ececec;
  color-scheme: dark;

  .panel {
    position: fixed;
    inset: 0;
    box-sizing: border-box;
    padding: 16px;
    overflow-y: auto;
    background: #222326;
  }

  .toggle {
    position: fixed;
    top: 0;
    left: 50%;
    translate: -50%;
    padding: 0 8px;
    border: none;
    border-radius: 0 0 6px 6px;
    font-size: 9px;
  }

  summary {
    padding: 8px 0;
    font-family: JetBrainsMono-SemiBold, monospace;
    text-transform: uppercase;
    cursor: pointer;
  }

  .controls,
  form {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    width: 100%;
  }

  label {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
    width: 100%;
  }

  p {
    width: 100%;
    margin: 0;
    color: #b4b4b5;
    overflow-wrap: anywhere;
  }

  button,
  input,
  select {
    box-sizing: border-box;
    padding: 4px 8px;
    border: 1px solid #77787a;
    border-radius: 6px;
    font: inherit;
    color: inherit;
    background: #34353a;
  }

  input,
  select {
    width: 56%;
  }

  button {
    cursor: pointer;
  }

  @media (width >= 900px) {
    .panel {
      position: static;
      width: 380px;
      height: min(844px, 100dvh - 32px);
      border-radius: 16px;
    }
  }
}
