/* The phone's screen, and what its system shows over the app. */

.screen {
  position: relative;
  height: 100%;
  overflow: hidden;
  background: var(--page);
}

.app,
.launcher,
.scrim {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.preview {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.launcher {
  align-items: center;
  justify-content: center;
  gap: 1.5rem;
  padding: 2rem;
  background: #0a3fb5;
  color: white;
  font-size: 1.25rem;
  text-align: center;
}

.launcher .button {
  align-self: stretch;
  min-height: 4rem;
  border-radius: 22px;
  outline-color: white;
  background: white;
  color: #0a3fb5;
  font-size: 1.4rem;
}

.scrim {
  justify-content: center;
  padding: 1.5rem;
  background: rgb(0 0 0 / 55%);
}

.system-dialog {
  display: grid;
  gap: 0.75rem;
  padding: 1.5rem;
  border-radius: 22px;
  background: var(--card);
}

.system-dialog h2 {
  font-size: 1.3rem;
  line-height: 1.2;
}
