.capture {
  display: grid;
  gap: 28px;
  justify-items: center;
  text-align: center;
}

.capture-media {
  width: auto;
  max-width: 100%;
  height: auto;
  max-height: 60vh;
  border-radius: 6px;
  box-shadow: var(--shadow);
}

.capture-details {
  width: 100%;
  max-width: 420px;
}

.capture-details .button {
  width: 100%;
}

.capture-details h2 {
  margin: 36px 0 12px;
  font-size: 17px;
}

.shots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(104px, 1fr));
  gap: 12px;
  margin: 0;
  padding: 0;
  font-size: 13px;
  list-style: none;
  text-align: center;
}

.shots a {
  font-weight: 700;
  text-decoration: none;
}

.shots img,
.shot-pending {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 4 / 3;
  margin-bottom: 6px;
  border-radius: 10px;
  background: var(--border);
  object-fit: cover;
}

.render-progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

.render-progress::-webkit-progress-bar {
  background: var(--border);
}

.render-progress::-webkit-progress-value {
  background: var(--accent);
}

.render-progress::-moz-progress-bar {
  background: var(--accent);
}

@media (min-width: 800px) {
  .capture {
    grid-template-columns: auto 400px;
    gap: 64px;
    align-items: center;
    justify-content: center;
    margin-top: 16px;
    text-align: left;
  }
  .capture-media {
    max-height: 78vh;
  }
}
