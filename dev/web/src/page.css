@font-face {
  font-family: Poppins-Regular;
  src: url(../../../assets/fonts/Poppins-Regular.ttf);
}
@font-face {
  font-family: Poppins-Medium;
  src: url(../../../assets/fonts/Poppins-Medium.ttf);
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url(../../../assets/fonts/Poppins-SemiBold.ttf);
}
@font-face {
  font-family: Poppins-Bold;
  src: url(../../../assets/fonts/Poppins-Bold.ttf);
}
@font-face {
  font-family: Vazirmatn-Regular;
  src: url(../../../assets/fonts/Vazirmatn-Regular.ttf);
}
@font-face {
  font-family: Vazirmatn-Medium;
  src: url(../../../assets/fonts/Vazirmatn-Medium.ttf);
}
@font-face {
  font-family: Vazirmatn-SemiBold;
  src: url(../../../assets/fonts/Vazirmatn-SemiBold.ttf);
}
@font-face {
  font-family: Vazirmatn-Bold;
  src: url(../../../assets/fonts/Vazirmatn-Bold.ttf);
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  flex-direction: column;
  overflow: clip;
  background: #fff;
}
#panel {
  display: none;
}

dialog {
  border: 0;
  border-radius: 20px;
  padding: 24px;
  font:
    16px Poppins-Medium,
    Vazirmatn-Medium;
}
dialog::backdrop {
  background: rgb(15 23 42 / 55%);
}
dialog form,
dialog label {
  display: grid;
  gap: 12px;
}
dialog :is(input, button) {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #d1d5db;
  border-radius: 12px;
  background: #fff;
  font: inherit;
}
dialog [type='submit'] {
  border: 0;
  background: #442bd2;
  color: #fff;
}

/* On a wide window the body is the phone. Its transform keeps the app's dialogs inside it. */
@media (min-width: 860px) {
  html {
    display: grid;
    place-items: center;
    background: #f0efff;
  }
  body {
    width: 390px;
    height: min(820px, 100vh - 56px);
    border-radius: 28px;
    box-shadow: 0 0 0 10px #0f172a;
    transform: translateX(-200px);
  }
  #app,
  [aria-modal='true'] {
    border-radius: 28px;
    overflow: clip;
  }
  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 440px;
    width: 350px;
    overflow: auto;
    color: #374151;
    font:
      14px/1.5 Poppins-Regular,
      Vazirmatn-Regular;
  }
  #panel :is(h1, h2, b) {
    color: #0f172a;
    font-family: Poppins-SemiBold, Vazirmatn-SemiBold;
    font-weight: 400;
  }
  #panel h1 {
    margin: 0;
  }
  #panel h2 {
    margin: 20px 0 8px;
    font-size: 16px;
  }
  #panel li {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 12px;
    margin-top: 4px;
    padding: 8px 12px;
    border-radius: 12px;
    background: #fff;
  }
  #panel ul {
    margin: 0;
    padding: 0;
  }
  #panel ul:empty::after {
    content: 'None yet.';
  }
  #panel b {
    user-select: all;
  }
}
