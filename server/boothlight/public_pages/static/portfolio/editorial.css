:root {
  --background: #fbf7f1;
  --band: #f3e9dc;
  --text: #2b211b;
  --text-muted: #64564c;
  --border: #dccfbf;
  --radius: 4px;
}

.hero-pictures {
  position: relative;
  padding: 0 0 9% 14%;
}

.hero-pictures img {
  aspect-ratio: 1 / 1.08;
  border-radius: 999px 999px 0 0;
}

.hero-pictures img:nth-child(2) {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 44%;
  aspect-ratio: 4 / 3;
  border: 8px solid var(--surface);
  border-radius: 0;
  box-shadow: var(--shadow);
}

.hero-pictures img:nth-child(3) {
  display: none;
}

.services li {
  padding-top: 20px;
  border-top: 1px solid var(--text);
}
