.stage {
  position: sticky;
  top: 0;
  grid-area: stage;
  height: 100vh;
  overflow-y: clip;
}

.handset {
  position: absolute;
  top: 50%;
  width: 414px;
  height: clamp(780px, 100vh - 32px, 868px);
  border: 12px solid #101114;
  border-radius: 60px;
  background: #101114;
  box-shadow:
    0 0 0 2px #4a4f58,
    0 24px 60px rgb(16 42 77 / 30%);
  translate: 0 -50%;
  /* Shrinks in a low window. tan(atan2(a, b)) is how CSS divides one length by another. */
  scale: min(1, tan(atan2(100vh - 32px, 780px)));

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 48px;
    /* The launch screen, until the app has drawn. */
    background: url('../../../assets/mark.svg') center / 96px no-repeat light-dark(#f5f5f5, #121417);
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr 112px 1fr;
  place-items: center;
  height: 52px;
  font: 15px NotoSansJP_700Bold;
  pointer-events: none;

  .camera {
    width: 100%;
    height: 32px;
    border-radius: 16px;
    background: #000;
  }

  .signals {
    display: flex;
    gap: 6px;
  }

  .signals :last-child {
    margin-left: 3px;
    rotate: 90deg;
    scale: 1.35;
  }
}

.home-bar {
  position: absolute;
  inset: auto 130px 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}
