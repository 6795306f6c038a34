/* A theme sets --band, --radius and the heading font, besides the colours of base.css. */
:root {
  --gutter: max(clamp(20px, 5vw, 48px), 50% - 560px);
  --heading-font: 'Playfair Display', Georgia, serif;
  --heading-weight: 500;
}

@media (prefers-reduced-motion: no-preference) {
  html:focus-within {
    scroll-behavior: smooth;
  }
}

body {
  background: var(--background);
}

main {
  max-width: none;
  padding: 0;
}

section {
  padding: clamp(48px, 8vw, 96px) var(--gutter);
}

#services + #work {
  padding-top: 0;
}

h1,
h2:not(.overline),
h3,
.brand {
  font-family: var(--heading-font);
  font-weight: var(--heading-weight);
  font-variant-numeric: lining-nums;
}

h1 {
  margin-bottom: 32px;
  font-size: clamp(34px, 6vw, 66px);
  line-height: 1.1;
  text-wrap: balance;
}

h2 {
  margin: 0 0 clamp(24px, 4vw, 44px);
  font-size: clamp(28px, 4.4vw, 46px);
  line-height: 1.15;
}

h3 {
  margin: 0 0 8px;
  font-size: 22px;
  line-height: 1.3;
}

.overline {
  margin-bottom: 18px;
  color: var(--accent);
}

.site-header {
  display: flex;
  gap: 24px;
  align-items: center;
  justify-content: space-between;
  padding: 16px var(--gutter);
}

.brand {
  padding: 0;
  font-size: clamp(17px, 2.4vw, 22px);
  line-height: 1.2;
}

nav {
  display: flex;
  flex: none;
  gap: 32px;
}

nav a {
  padding: 12px 0;
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
}

nav a:hover {
  color: var(--accent);
}

.hero,
.contact {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
  gap: clamp(36px, 6vw, 72px);
}

.hero {
  align-items: center;
  padding-top: clamp(24px, 5vw, 56px);
  overflow: hidden;
}

.hero-text:only-child {
  max-width: 820px;
  margin: clamp(24px, 6vw, 80px) auto;
  text-align: center;
}

.about,
.contact {
  background: var(--band);
}

.about {
  text-align: center;
}

.about p {
  max-width: 760px;
  margin: 0 auto;
  font: 400 clamp(18px, 2.3vw, 26px) / 1.6 var(--heading-font);
  white-space: pre-line;
}

.services {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
  gap: clamp(20px, 3vw, 32px);
  margin: 0;
  padding: 0;
  list-style: none;
  counter-reset: service;
}

.services li::before {
  display: block;
  margin-bottom: 12px;
  color: var(--accent);
  font-size: 14px;
  font-weight: 700;
  content: counter(service, decimal-leading-zero);
  counter-increment: service;
}

.services p,
.contact p:not(.form-error) {
  margin: 0;
  color: var(--text-muted);
  white-space: pre-line;
}

.contact {
  align-items: start;
}

.contact h2 {
  margin-bottom: 16px;
}

.contact a {
  display: block;
  width: fit-content;
  padding: 10px 0;
  font-weight: 700;
  text-underline-offset: 4px;
}

.contact p + a {
  margin-top: 16px;
}

.contact-card {
  padding: clamp(20px, 4vw, 36px);
  border-radius: var(--radius);
  background: var(--surface);
}

.form-field :is(input, textarea) {
  border-radius: min(var(--radius), 12px);
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 180px), 1fr));
  gap: 16px;
}

.button {
  border-radius: var(--radius);
}

.site-footer {
  padding: 32px var(--gutter);
  color: var(--text-muted);
  font-size: 14px;
  text-align: center;
}

@media (max-width: 700px) {
  nav a:not(:last-child) {
    display: none;
  }
}
