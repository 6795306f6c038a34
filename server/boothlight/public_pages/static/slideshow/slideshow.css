body {
  --text: #fff;
  --surface: #22252e;
  --border: #3a3e4a;
  overflow: hidden;
  background: #080a10;
}
body::before {
  position: fixed;
  width: 100%;
  height: 100%;
  background: radial-gradient(circle at 36% 45%, var(--accent), transparent 75%);
  content: '';
  opacity: 0.34;
}
.slideshow {
  position: fixed;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 22vw;
  gap: 4vw;
  width: 100%;
  max-width: none;
  height: 100%;
  padding: 5vh 4vw;
}
.stage {
  position: relative;
}
.slide,
.empty-frame {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 100%;
}
.slide > *,
.empty-frame img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: contain;
}
.empty-frame img {
  height: auto;
  max-height: 76%;
}
.empty-frame h2 {
  margin: 4vmin 0 0;
  font:
    500 7vmin / 1.15 'Playfair Display',
    Georgia,
    serif;
  text-align: center;
}
.sign {
  display: grid;
  gap: 3vmin;
  align-content: center;
  font-size: calc(8px + 1.1vw);
  text-align: center;
}
.sign-frame {
  position: relative;
}
.sign-frame > img {
  display: block;
  width: 100%;
}
.sign-slot {
  position: absolute;
  top: 0;
  width: 100%;
  height: 100%;
}
.sign-slot img {
  position: absolute;
  top: 8%;
  left: 8%;
  width: 84%;
  height: 84%;
  object-fit: contain;
}
.sign h1 {
  display: -webkit-box;
  margin: 0 0 0.3em;
  overflow: hidden;
  -webkit-box-orient: vertical;
  font-size: 1.5em;
  -webkit-line-clamp: 3;
}
.is-title-only h1 {
  font-size: 1.8em;
  -webkit-line-clamp: 8;
}
.sign p {
  margin: 0;
  line-height: 1.3;
}
.sign .brand {
  margin-top: 1.4em;
  padding: 0;
  color: #c5d0dc;
  font-size: 0.75em;
}
.full-screen {
  position: absolute;
  top: 12px;
  right: 12px;
  min-height: 48px;
  padding: 0 20px;
  opacity: 0;
}
.full-screen:hover,
.full-screen:focus {
  opacity: 1;
}
@media (orientation: portrait) {
  .slideshow {
    grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
    padding: 5vw;
  }
  .sign {
    font-size: calc(8px + 2.2vw);
  }
  .sign:not(.is-title-only) {
    grid-template-columns: 38vw 1fr;
    gap: 5vw;
    align-items: center;
    text-align: left;
  }
  .sign:not(.is-title-only) .brand {
    justify-content: flex-start;
  }
}
@media (prefers-reduced-motion: no-preference) {
  .slide > * {
    animation: slide-in 0.7s ease-out;
  }
}
@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateX(4%) scale(0.97);
  }
}
