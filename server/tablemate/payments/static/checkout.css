:root {
  --bottom-inset: max(12px, env(safe-area-inset-bottom));
  --page: #f6f6f9;
  --card: #ffffff;
  --divider: #e6e6f0;
  --text: #2c2c47;
  --secondary-text: #676780;
  --primary: #1f69c1;
  --primary-tint: #edf3fa;
  --on-accent: #ffffff;
  --success: #347837;
  --error: #c62c2c;
  --gradient: linear-gradient(135deg, #6b46c1, #1e6ff5);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #16213e;
    --card: #0f3460;
    --divider: #27486f;
    --text: #ffffff;
    --secondary-text: #b0b3c7;
    --primary: #75abe9;
    --primary-tint: #173e6b;
    --on-accent: #1a1a2e;
    --success: #66bb6a;
    --error: #f48482;
    --gradient: linear-gradient(135deg, #1e0071, #007faa);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 440px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 16px 20px var(--bottom-inset);
  background: var(--page);
  color: var(--text);
  font: 1rem/1.4 -apple-system, Roboto, system-ui, sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 700;
}

header img {
  width: 36px;
  height: 36px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.order {
  display: grid;
  gap: 4px;
  padding: 20px;
  border-radius: 18px;
  background: var(--gradient);
  color: #ffffff;
}

.total {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid #ffffff59;
}

.total strong {
  font-size: 2.25rem;
  line-height: 1.1;
}

.card {
  padding: 0;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 1px 4px #0000000d;
  font-size: 0.9375rem;
}

.card li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 10px 16px;
}

.card li + li {
  border-top: 1px solid var(--divider);
}

.card .icon {
  width: 34px;
  height: 34px;
  padding: 7px;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
}

footer,
form {
  display: grid;
  gap: 8px;
}

/* The actions stay in view while the order scrolls. */
footer {
  position: sticky;
  bottom: 0;
  margin: -8px -20px calc(-1 * var(--bottom-inset));
  padding: 8px 20px var(--bottom-inset);
  background: var(--page);
}

.note {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 24px;
  border: 0;
  border-radius: 30px;
  background: var(--divider);
  color: var(--text);
  font: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--primary);
  color: var(--on-accent);
}

.button.text {
  min-height: 48px;
  background: none;
  color: var(--primary);
  font-size: 1rem;
}

.button:active {
  opacity: 0.8;
}

.button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.result {
  align-items: center;
  justify-content: center;
  padding: 0 12px 72px;
  text-align: center;
}

.result p {
  color: var(--secondary-text);
}

.badge {
  display: grid;
  place-items: center;
  width: 84px;
  height: 84px;
  margin: 18px 0 28px;
  border-radius: 50%;
  box-shadow: 0 0 0 18px color-mix(in srgb, currentColor 13%, transparent);
  background: currentColor;
  color: var(--secondary-text);
}

.badge.check {
  color: var(--success);
}

.badge.alert {
  color: var(--error);
}

.badge .icon {
  width: 48px;
  height: 48px;
  color: var(--on-accent);
}

@media (max-height: 640px) {
  body {
    gap: 10px;
    padding-top: 12px;
  }

  .order {
    padding: 14px 20px;
  }

  .total {
    margin-top: 6px;
    padding-top: 8px;
  }

  .card li {
    padding-block: 7px;
  }
}
