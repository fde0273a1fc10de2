html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

.words,
input[type='date'],
input[type='time'] {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

/* The parts in src/components/primitives, laid out as React Native lays them out. */
.box {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

.tappable:not(:disabled) {
  cursor: pointer;
  touch-action: manipulation;
}

.reaching::before {
  content: '';
  position: absolute;
  inset: var(--reach);
  z-index: -1;
}

.untouchable,
.untouchable-itself {
  pointer-events: none !important;
}

.untouchable-itself > * {
  pointer-events: auto;
}

.words {
  line-height: normal;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.words > .words {
  white-space: inherit;
}

.one-line,
.few-lines {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

.one-line {
  white-space: nowrap;
  overflow-wrap: normal;
}

.few-lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

.glyph {
  flex-shrink: 0;
  width: 1em;
  font-family: ionicons;
  line-height: 1;
  user-select: none;
}
