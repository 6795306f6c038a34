:root {
  --background: #0c0c11;
  --band: #15151c;
  --surface: #1e1e27;
  --text: #f6f1e6;
  --text-muted: #b9b4a8;
  --border: #4a4230;
  --danger: #ff9d94;
  --radius: 0px;

  color-scheme: dark;
}

.brand {
  font-size: clamp(14px, 2vw, 18px);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

h2 {
  text-align: center;
}

.contact h2 {
  text-align: left;
}

.hero {
  grid-template-columns: minmax(0, 1fr);
  text-align: center;
}

.hero-text {
  max-width: 860px;
  margin: 0 auto;
}

.hero-pictures {
  display: flex;
  gap: clamp(8px, 2vw, 24px);
  align-items: center;
  justify-content: center;
}

.hero-pictures img {
  flex: 1;
  max-width: 560px;
  aspect-ratio: 1;
  padding: clamp(3px, 0.8vw, 10px);
  border: 1px solid var(--accent);
}

.hero-pictures img:first-child {
  flex: 1.6;
  aspect-ratio: 5 / 4;
}

.hero-pictures img:nth-child(2) {
  order: -1;
}

.services li {
  padding: 32px 24px;
  border: 1px solid var(--border);
  text-align: center;
}

.button {
  font-size: 14px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

@media (max-width: 700px) {
  .hero-pictures {
    flex-wrap: wrap;
  }
  .hero-pictures img {
    aspect-ratio: 5 / 4;
  }
  .hero-pictures img:first-child {
    flex-basis: 100%;
    order: -2;
    max-width: none;
  }
}
