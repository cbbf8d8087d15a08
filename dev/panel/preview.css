:root {
  --page: light-dark(#e8e8f2, #101020);
  --surface: light-dark(#ffffff, #1c1c32);
  --control: light-dark(#f0f0f7, #2a2a46);
  --text: light-dark(#2a2a48, #f0f0f8);
  --secondary-text: light-dark(#5c5c7a, #b4b4cc);
  --accent: light-dark(#1f69c1, #78aae8);
  --on-accent: light-dark(#ffffff, #101020);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  padding: 16px;
}

.phone-frame {
  flex: none;
  box-sizing: content-box;
  width: var(--width);
  height: min(var(--height), 100dvh - 48px);
  overflow: hidden;
  border: 8px solid light-dark(#15151f, #3a3a52);
  border-radius: 40px;
  box-shadow: 0 16px 40px rgb(20 20 50 / 20%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.panel-toggle {
  display: none;
}

/* Without room for both, the panel is a drawer that opens from the status bar. */
@media (width < 900px) {
  .preview .panel {
    position: fixed;
    inset: 0 0 0 auto;
    width: min(100%, 430px);
    max-height: none;
    border-radius: 0;
    background: var(--page);
    padding: 12px;
  }

  .preview[data-panel-open='false'] .panel {
    display: none;
  }

  .panel-toggle {
    position: fixed;
    top: 0;
    right: 16px;
    z-index: 1;
    display: block;
    width: 84px;
    height: 24px;
    border: 0;
    border-radius: 0 0 12px 12px;
    background: var(--text);
    color: var(--page);
    font: inherit;
    font-size: 12px;
    font-weight: 500;
    cursor: pointer;
  }

  @media (height >= 700px) {
    .panel-toggle {
      height: 36px;
    }
  }
}

/* At phone width the window is the phone's screen. */
@media (width < 500px) {
  .preview {
    padding: 0;
  }

  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}
