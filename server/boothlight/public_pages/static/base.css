@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/PlusJakartaSans_400Regular.woff2');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600 800;
  font-display: swap;
  src: url('fonts/PlusJakartaSans_700Bold.woff2');
}
@font-face {
  font-family: 'Playfair Display';
  font-weight: 400 700;
  font-display: swap;
  src: url('fonts/PlayfairDisplay_500Medium.woff2');
}

:root {
  --background: #faf8f4;
  --surface: #fff;
  --text: #15181f;
  --text-muted: #565c69;
  --border: #e4dfd5;
  --shadow: 0 2px 6px rgb(21 24 31 / 8%), 0 24px 48px -16px rgb(21 24 31 / 30%);
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  min-height: 100vh;
  margin: 0;
  background: radial-gradient(
      900px 480px at 50% 0,
      color-mix(in srgb, var(--accent) 16%, transparent),
      transparent
    )
    no-repeat var(--background);
  color: var(--text);
  font:
    400 16px/1.55 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 1080px;
  margin: 0 auto;
  padding: 0 20px 56px;
}

h1 {
  margin: 0 0 16px;
  font:
    500 clamp(30px, 6vw, 46px) / 1.15 'Playfair Display',
    Georgia,
    serif;
}

a {
  color: inherit;
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  padding: 20px;
  font-weight: 700;
}

.brand img {
  max-width: 120px;
  height: 36px;
  border-radius: 8px;
  object-fit: contain;
}

.overline {
  margin: 0 0 8px;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 0 32px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.is-secondary {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.button:active {
  transform: scale(0.98);
}

.message {
  max-width: 480px;
  margin: max(8vh, 50vh - 320px) auto 0;
  text-align: center;
}

.message p {
  color: var(--text-muted);
}

.blank-strip {
  display: grid;
  gap: 7px;
  width: 84px;
  margin: 0 auto 36px;
  padding: 8px 8px 34px;
  border-radius: 4px;
  background: var(--surface);
  box-shadow: var(--shadow);
  rotate: -5deg;
}

.blank-strip i {
  height: 52px;
  background: color-mix(in srgb, var(--accent) 30%, var(--border));
}

@media (prefers-reduced-motion: no-preference) {
  .is-developing i {
    animation: pulse 1.2s infinite alternate;
  }
  .is-developing i:nth-child(2) {
    animation-delay: 0.4s;
  }
  .is-developing i:nth-child(3) {
    animation-delay: 0.8s;
  }
}

@keyframes pulse {
  to {
    opacity: 0.25;
  }
}
