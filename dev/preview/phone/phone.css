html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so whatever asks for them gets the drawn phone's. */
.framed [style*='safe-area-inset-top'] {
  padding: 50px 0 24px !important;
}

.banners,
.system-prompt {
  --ground: light-dark(#f8f8fa, #38383d);
  color: light-dark(#1c1c1e, #f5f5f7);
}

.banners button,
.system-prompt button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

.banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.framed .banners {
  top: 52px;
}

.banner {
  position: relative;
  min-width: 0;
  animation: banner 10s both;
  transition: translate 0.35s cubic-bezier(0.2, 0.9, 0.3, 1.1);

  @starting-style {
    translate: 0 -140px;
  }
}

.banner:hover,
.banner:focus-within {
  animation-play-state: paused;
}

@keyframes banner {
  96% {
    opacity: 1;
  }

  100% {
    opacity: 0;
  }
}

.banner-content {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 12px;
  border-radius: 22px;
  background: var(--ground);
  box-shadow: 0 8px 32px rgb(0 0 0 / 26%);
  color: inherit;
  text-align: start;
}

.banner-mark {
  width: 38px;
}

.banner-photo {
  width: 44px;
  height: 44px;
  border-radius: 8px;
  object-fit: cover;
}

.banner-text {
  flex: 1;
  min-width: 0;
  font-size: 13px;
  line-height: 18px;
}

.banner-text > * {
  display: -webkit-box;
  overflow: hidden;
  white-space: pre-line;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.banner-text strong {
  font: 14px/20px NotoSansJP_700Bold;
  -webkit-line-clamp: 1;
}

.banner-close {
  position: absolute;
  top: -5px;
  left: -5px;
  display: grid;
  padding: 5px;
  border-radius: 50%;
  background: var(--ground);
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
  opacity: 0;
}

.banner:hover .banner-close,
.banner-close:focus-visible {
  opacity: 1;
}

.system-prompt {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--ground);
  text-align: center;
}

.system-prompt::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-prompt h2 {
  margin: 20px 16px 4px;
  outline: 0;
  font: 16px/22px NotoSansJP_700Bold;
}

.system-prompt p {
  margin: 0 16px 18px;
  font-size: 13px;
}

.system-prompt button {
  width: 100%;
  min-height: 46px;
  border-top: 1px solid rgb(128 128 128 / 30%);
  background: none;
  color: light-dark(#0060df, #7ab8ff);
}

.system-prompt button:first-of-type {
  font-family: NotoSansJP_700Bold;
}

.system-prompt button:hover {
  background: rgb(128 128 128 / 12%);
}
