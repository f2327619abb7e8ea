/* The page's layout, and the panel beside the phone. */

.page {
  display: grid;
  grid-template: 'handset intro' auto 'handset panel' 1fr / auto minmax(0, 1fr);
  gap: 1rem 1.5rem;
  max-width: 92rem;
  margin: 0 auto;
  padding: 1rem 1.5rem;
}

.intro {
  grid-area: intro;
  display: flex;
  align-items: center;
  gap: 1rem;
}

.intro h1 {
  font-size: 1.6rem;
  line-height: 1.15;
}

.handset {
  grid-area: handset;
  position: sticky;
  top: 1rem;
  box-sizing: border-box;
  width: clamp(340px, 46vh, 410px);
  height: clamp(588px, 100vh - 2rem, 864px);
  overflow: hidden;
  border: 10px solid light-dark(#0b0e14, #39414f);
  border-radius: 38px;
}

.panel {
  grid-area: panel;
  align-self: start;
  min-height: min(100vh - 7.5rem, 49rem);
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 25rem), 1fr));
  gap: 1rem;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.column > :first-child {
  flex: auto;
}

@media (width < 52rem) {
  .page {
    grid-template: 'intro' 'handset' 'panel' / minmax(0, 1fr);
    padding: 1rem 0.5rem;
  }

  .handset {
    position: static;
    justify-self: center;
    max-width: 100%;
  }
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  padding: 1rem;
  border: 1px solid var(--line);
  border-radius: 22px;
  background: var(--card);
}

.card-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 1rem;
  overflow-wrap: anywhere;
}

.card h2 {
  flex: none;
  font-size: 1.2rem;
}

.note {
  color: var(--quiet);
  font-size: 0.9rem;
}

.problem {
  padding: 0.6rem 0.8rem;
  border-radius: 12px;
  background: var(--warning);
  color: var(--ink);
  overflow-wrap: anywhere;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.choices {
  display: flex;
  gap: 0.4rem;
}

.choices .button {
  flex: auto;
}

.buttons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.4rem;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.buttons legend {
  padding: 0 0 0.3rem;
}

.buttons .button {
  padding-inline: 0.25rem;
}

.buttons .wide {
  grid-column: 1 / -1;
}

.buttons kbd {
  display: inline-block;
  width: 1.2rem;
  margin-right: 0.4rem;
  border: 1px solid;
  border-radius: 5px;
  font: 0.8rem/1.2rem var(--bold);
  vertical-align: 0.1rem;
}

.radar {
  display: grid;
  flex: auto;
  grid-template-columns: repeat(2, minmax(0, 12rem));
  place-content: center space-evenly;
  gap: 0.5rem 0.6rem;
  text-align: center;
}

.radar dl {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: repeat(3, 1fr);
}

.radar dd {
  color: var(--accent);
  font: 1.15rem var(--bold);
  white-space: nowrap;
}

.view {
  position: relative;
  display: grid;
  place-items: center;
  margin-bottom: 0.3rem;
  overflow: hidden;
  border-radius: 12px;
  background: var(--page);
  color: var(--quiet);
  font-size: 0.9rem;
  text-align: center;
}

.view canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.beam {
  position: absolute;
  border-radius: 3px;
  box-shadow:
    0 0 0 2px white,
    0 0 0 3px var(--ink);
}

.timeline {
  display: grid;
  grid-template-columns: 4rem minmax(0, 1fr);
  align-items: center;
  gap: 0.3rem;
}

.timeline svg {
  width: 100%;
  height: 1.25rem;
  padding-block: 0.3rem;
  border-radius: 8px;
  background: var(--page);
}

.captions {
  flex: 1 0 9rem;
  min-height: 0;
  overflow-y: auto;
  contain: size;
  list-style: none;
}

.captions li {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 1rem;
  padding: 0.35rem 0;
  border-top: 1px solid var(--line);
}

.captions li:first-child [lang] {
  font-family: var(--bold);
}

.captions .note {
  flex: none;
}

.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 1rem;
}
