.hero-pictures img {
  display: block;
  width: 100%;
  min-width: 0;
  background: var(--band);
  object-fit: cover;
}

.work {
  --gap: clamp(10px, 2vw, 20px);

  margin: 0;
  padding: 0;
  list-style: none;
  columns: 2;
  column-gap: var(--gap);
}

.work li {
  padding-bottom: var(--gap);
  break-inside: avoid;
}

.work li > button,
.work li > button img,
.work video {
  display: block;
  width: 100%;
  height: auto;
  padding: 0;
  border: 0;
  border-radius: calc(var(--radius) / 2);
  background: var(--band);
}

.work li > button img,
.work video {
  /* A photo strip is three times as tall as it is wide. */
  max-height: 560px;
  object-fit: contain;
}

.work li > button {
  cursor: zoom-in;
}

.lightbox {
  display: none;
}

.lightbox:popover-open {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 20px;
  justify-items: center;
  width: 100%;
  height: 100%;
  padding: 20px;
  border: 0;
  background: #0c0e13;
}

.lightbox img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

@media (min-width: 700px) {
  .work {
    columns: 3;
  }
}
