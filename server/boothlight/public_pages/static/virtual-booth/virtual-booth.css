.booth {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  gap: 24px;
  justify-content: center;
  text-align: center;
}
.booth-stage {
  --stage-height: 42vh;
  display: flex;
  justify-content: center;
}
.booth-stage img:not([src]) {
  height: var(--stage-height);
  visibility: hidden;
}
#take-shots:disabled {
  display: none;
}
.booth-stage img {
  max-width: 100%;
  max-height: var(--stage-height);
  align-self: center;
  border-radius: 4px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.booth[data-step='survey'] {
  grid-template-columns: minmax(0, 480px);
}
.booth[data-step='survey'] .booth-stage {
  display: none;
}
.camera {
  position: relative;
  width: min(100%, var(--ratio) * (var(--stage-height) + 6vh));
  overflow: hidden;
  aspect-ratio: var(--ratio);
  border-radius: 18px;
  background: var(--text);
  box-shadow: var(--shadow);
}
.camera video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}
.countdown:not(:empty) {
  position: absolute;
  top: 12px;
  left: calc(50% - 40px);
  width: 80px;
  border: 4px solid #fff;
  border-radius: 50%;
  background: rgb(21 24 31 / 70%);
  color: #fff;
  font-size: 44px;
  font-weight: 700;
  line-height: 72px;
  text-align: center;
}
.booth-panel,
.booth-panel section,
.booth-panel form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.booth-panel .overline,
.booth-panel h1,
.booth-panel h2 {
  margin: 0;
}
.booth-panel h2 {
  outline: 0;
  font-size: 20px;
}
.booth-panel .lead {
  margin-bottom: 8px;
  color: var(--text-muted);
  font-size: 16px;
  font-weight: 400;
}
.booth .button.is-plain {
  background: none;
  color: var(--text);
}
.booth .button:disabled {
  opacity: 0.55;
  cursor: progress;
}
.booth .field {
  display: grid;
  gap: 6px;
  margin-top: 8px;
  font-weight: 700;
  text-align: left;
}
.booth .field > * {
  width: 100%;
  min-height: 56px;
  padding: 14px 16px;
  border: 1px solid #8b909b;
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 400;
  resize: vertical;
}
.tick {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 48px;
  text-align: left;
  cursor: pointer;
}
.tick input {
  flex: none;
  width: 26px;
  height: 26px;
  margin: 0;
  accent-color: var(--accent);
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 8px 0 0;
  padding: 0;
  border: 0;
}
.options legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 700;
  text-align: left;
}
.options label {
  position: relative;
  flex: 1 1 auto;
}
.options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.options span {
  display: block;
  padding: 14px;
  border: 1px solid #8b909b;
  border-radius: 14px;
  background: var(--surface);
  text-align: center;
}
.options.is-rating span {
  padding-inline: 0;
}
.options.is-rating span::after {
  content: ' ★' / '';
}
.options :checked + span {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.options :focus-visible + span {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}
.booth .notice {
  margin: 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fdecea;
  color: #8f1d14;
  text-align: left;
}
.booth .notice.is-success {
  background: #e4f6ec;
  color: #14592f;
}
/* An empty alert stays in the accessibility tree, so that its next message is announced. */
.booth .notice:empty {
  position: absolute;
  padding: 0;
}
@media (min-width: 800px) {
  .booth {
    grid-template-columns: minmax(0, 1fr) 380px;
    gap: 56px;
    align-items: center;
    min-height: calc(100vh - 144px);
    text-align: left;
  }
  .booth-stage {
    --stage-height: 74vh;
  }
}
/* Beside the panel, a portrait tablet's camera would be no larger than a phone's. */
@media (min-width: 600px) and (orientation: portrait) {
  .booth[data-step='camera'] {
    grid-template-columns: minmax(0, 1fr);
    gap: 32px;
    align-content: center;
    text-align: center;
  }
  .booth[data-step='camera'] .booth-stage {
    --stage-height: 50vh;
  }
  .booth[data-step='camera'] .booth-panel {
    width: 420px;
    margin: 0 auto;
  }
}
