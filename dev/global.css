@import '../apps/mobile/global.css';

/* The image capture measures text baselines with an inline image. Tailwind makes images blocks. */
img {
  display: inline-block;
}

/* Phones overlay their scroll indicators, so these would only take width from the layout. */
* {
  scrollbar-width: none;
}

.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  background: var(--color-page);
}

.developer-panel {
  display: none;
}

@media (min-width: 900px) and (pointer: fine) {
  #root {
    justify-content: center;
    background: var(--color-recess);
  }

  .phone {
    flex: 0 0 390px;
    box-shadow: 0 0 48px #00000026;
  }

  .developer-panel {
    position: absolute;
    top: 24px;
    left: calc(50% + 219px);
    display: grid;
    gap: 8px;
    padding: 20px;
    border-radius: 22px;
    background: var(--color-card);
    color: var(--color-primary);
    font: 14px Figtree_500Medium;
  }

  .developer-panel h2 {
    font-family: Figtree_700Bold;
  }

  .developer-panel a:not([aria-current='true']) {
    color: var(--color-emphasis);
    text-decoration: underline;
  }
}
