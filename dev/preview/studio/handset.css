.stage {
  position: sticky;
  top: 0;
  grid-area: stage;
  height: 100vh;
  align-content: center;
}

.handset {
  position: relative;
  height: min(100vh - 20px, 868px);
  border: 12px solid #101114;
  border-radius: 60px;
  background: #101114;
  box-shadow:
    0 0 0 2px #4a4f58,
    0 24px 60px rgb(16 42 77 / 30%);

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

  .signals > :last-child {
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
