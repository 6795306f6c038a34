:root {
  --background: #fffdf8;
  --band: #ffeef3;
  --text: #24124d;
  --text-muted: #54467a;
  --radius: 28px;
  --heading-font: 'Plus Jakarta Sans', system-ui, sans-serif;
  --heading-weight: 800;
}

h1,
h2:not(.overline) {
  letter-spacing: -0.035em;
}

.hero-pictures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  padding: 7%;
  background:
    radial-gradient(circle at 4% 12%, #2ec4b6 9px, transparent 10px),
    radial-gradient(circle at 95% 4%, var(--accent) 11px, transparent 12px),
    radial-gradient(circle at 97% 56%, #7b5cff 7px, transparent 8px),
    radial-gradient(circle at 3% 92%, #ff8a3d 8px, transparent 9px),
    radial-gradient(closest-side, #ffd84d 99.5%, transparent);
}

.hero-pictures img {
  aspect-ratio: 5 / 4;
  border: clamp(5px, 0.8vw, 9px) solid var(--surface);
  border-radius: 18px;
  box-shadow: var(--shadow);
  rotate: 5deg;
}

.hero-pictures img:first-child {
  grid-column: span 2;
  aspect-ratio: 3 / 2;
  rotate: -3deg;
}

.hero-pictures img:nth-child(3) {
  rotate: -7deg;
}

.services li {
  padding: 28px;
  border-radius: var(--radius);
  background: #fff4c7;
}

.services li:nth-child(3n + 2) {
  background: #dcf7f2;
}

.services li:nth-child(3n) {
  background: #f1ecff;
}
