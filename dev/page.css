@font-face {
  font-family: Manrope-Medium;
  src: url('../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  --desk: light-dark(#dddde9, #20202e);
  --card: light-dark(#fff, #191940);
  --text: light-dark(#22223b, #f2f2fa);
  --muted: light-dark(#62627a, #a9a9c6);
  --edge: #8a8aa3;
  height: 100%;
  background: var(--desk);
  color: var(--text);
  font:
    14px/1.4 Manrope-Medium,
    sans-serif;
}

body {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

.notifications {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
}

.notification {
  display: flex;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 6px 24px #0006;
}

.notification button {
  min-width: 44px;
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.notification button:first-child {
  flex: 1;
}

strong,
.panel h2,
.panel h3 {
  display: block;
  margin: 0;
  font:
    1em/1.4 Manrope-Bold,
    sans-serif;
}

.picker {
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: none;
  color: var(--text);
  font:
    17px Manrope-Medium,
    sans-serif;
}

@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
  }

  /* The transform makes the body, not the window, the frame of every sheet. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 372px;
    transform: translate(0);
  }

  #root,
  body > div:has([aria-modal]) > div {
    overflow: hidden;
    border-radius: 36px;
  }

  #root {
    box-shadow: 0 12px 48px #01006233;
  }

  .panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 32px);
    display: flex;
    flex-direction: column;
    gap: 10px;
    width: 340px;
    overflow-y: auto;
  }

  .panel h2 {
    font-size: 17px;
  }

  .panel section {
    display: grid;
    gap: 8px;
    padding: 14px 16px;
    border-radius: 18px;
    background: var(--card);
  }

  .panel p,
  .panel small {
    margin: 0;
    color: var(--muted);
  }

  .panel .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .panel label,
  .panel li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 10px;
  }

  .panel ul {
    display: grid;
    gap: 8px;
    max-height: 220px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
  }

  .panel :is(button, select, input) {
    flex: none;
    padding: 5px 10px;
    border: 1px solid var(--edge);
    border-radius: 10px;
    background: var(--card);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  .panel button:disabled {
    opacity: 0.45;
    cursor: default;
  }
}
