@font-face {
  font-family: NotoSansJP-Regular;
  src: url(../assets/fonts/NotoSansJP-Regular.ttf);
}
@font-face {
  font-family: NotoSansJP-Medium;
  src: url(../assets/fonts/NotoSansJP-Medium.ttf);
}
@font-face {
  font-family: NotoSansJP-Bold;
  src: url(../assets/fonts/NotoSansJP-Bold.ttf);
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #e8e7f2;
}

#app {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/*
 * On a phone a hidden tab or screen keeps its layout. The navigators' browser builds use `display: none`,
 * under which FlashList measures every row as 0 high and so mounts the whole list.
 */
#app :is([style*='z-index'], [aria-hidden='true'])[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

#phone-panel {
  display: none;
  box-sizing: border-box;
  width: 400px;
  height: min(844px, 100dvh - 32px);
  padding: 8px 24px;
  overflow: auto;
  border-radius: 28px;
  background: #fff;
  color: #1d1a49;
  font: 14px/1.5 NotoSansJP-Regular;
}

#phone-panel h2,
#phone-panel h3 {
  margin: 16px 0 4px;
  font-family: NotoSansJP-Bold;
  font-weight: normal;
}
#phone-panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 28px;
}
#phone-panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
#phone-panel li {
  margin: 6px 0;
  padding: 8px 12px;
  border-radius: 14px;
  background: #f1f0f9;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#phone-panel button,
#phone-panel a {
  display: inline-block;
  min-height: 28px;
  margin: 4px 8px 0 0;
}
#phone-panel .notification {
  display: block;
  width: 100%;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  white-space: inherit;
  cursor: pointer;
}

/* A native input stretched over the row that displays its value. */
.date-time-input,
.date-time-input::-webkit-calendar-picker-indicator {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  margin: 0;
  padding: 0;
  opacity: 0;
  cursor: pointer;
}

@media (min-width: 860px) {
  #app {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 32px;
  }
  #phone-panel {
    display: block;
  }
}
