#preview-panel {
  position: fixed;
  top: 30%;
  right: 0;
  z-index: 100000;
  max-height: 66vh;
  overflow: auto;
  border-radius: 8px 0 0 8px;
  background: #f5a623;
  color: #010914;
  font: 12px system-ui;
}

#preview-panel[open] {
  width: 220px;
  padding: 8px;
}

#preview-panel summary {
  font-weight: 700;
  cursor: pointer;
}

#preview-panel:not([open]) summary {
  padding: 8px 0;
  list-style: none;
  writing-mode: vertical-rl;
}

#preview-panel p {
  display: flex;
  justify-content: space-between;
  margin: 6px 0;
}

#preview-panel figure {
  margin: 8px 0;
  overflow-wrap: anywhere;
}

#preview-panel img {
  max-width: 100%;
}
