main {
  max-width: 1240px;
}
.event-heading {
  margin: 16px 0 32px;
  text-align: center;
}
.event-heading h1 {
  margin-bottom: 8px;
}
.event-heading h1 + p {
  margin: 0;
  color: var(--text-muted);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  justify-content: center;
  margin: 24px 0 0;
}

/* Justified rows: each tile grows in proportion to its aspect ratio, so a row has one height. */
.tiles {
  --row-height: clamp(84px, 22vw, 230px);
  display: flex;
  flex-wrap: wrap;
  gap: clamp(8px, 1.4vw, 16px);
  align-items: center;
  justify-content: center;
  margin: 0;
  padding: 0;
  list-style: none;
}
.tiles li {
  --base-width: max(84px, var(--ratio) * var(--row-height));
  flex: calc(var(--ratio) * 100) 1 var(--base-width);
  max-width: calc(var(--base-width) * 1.9);
}
.tiles .is-strip {
  --ratio: 0.3333;
  --row-height: clamp(230px, 46vw, 460px);
  max-width: calc(var(--base-width) * 1.4);
}
.tiles .is-portrait {
  --ratio: 0.6667;
}
.tiles .is-square {
  --ratio: 1;
}
.tiles .is-landscape {
  --ratio: 1.5;
}
.tiles a {
  position: relative;
  display: block;
  overflow: hidden;
  aspect-ratio: var(--ratio);
  border-radius: 6px;
  background: var(--border);
  box-shadow: 0 1px 3px rgb(21 24 31 / 18%);
  transition: box-shadow 0.2s;
}
.tiles a:hover {
  box-shadow: var(--shadow);
}
.tiles img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tiles span {
  position: absolute;
  top: 6px;
  left: 6px;
  padding: 2px 8px;
  border-radius: 99px;
  background: #15181f;
  color: #fff;
  font-size: 12px;
  font-weight: 700;
}

html:has(.viewer[open]) {
  overflow: hidden;
}
.viewer[open] {
  --text: #fff;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 12px;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 12px 12px 20px;
  overflow: hidden;
  border: 0;
  background: #0c0e13;
  color: var(--text);
}
.viewer button {
  width: 56px;
  height: 56px;
  padding: 15px;
  border: 0;
  border-radius: 50%;
  background: #22252e;
  color: inherit;
  cursor: pointer;
}
.viewer button[aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}
.viewer svg {
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.viewer-close {
  justify-self: end;
}
.viewer-stage {
  display: flex;
  align-items: center;
  justify-content: center;
  text-align: center;
  touch-action: pan-y pinch-zoom;
  user-select: none;
}
.viewer-stage > * {
  max-width: 100%;
  max-height: 100%;
  border-radius: 4px;
}
.viewer-bar {
  display: flex;
  gap: 12px;
  justify-content: center;
}
.viewer-bar .button {
  flex: 0 1 260px;
  padding: 0;
}
