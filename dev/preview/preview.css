@font-face {
  font-family: PressStart2P-Regular;
  src: url('../../assets/fonts/PressStart2P-Regular.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: JetBrainsMono-SemiBold;
  src: url('../../assets/fonts/JetBrainsMono-SemiBold.ttf');
}

body {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  background: #89857c;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* The probe from which react-native-safe-area-context reads the status bar and home bar insets. */
body > div[style*='safe-area-inset'] {
  padding: 28px 0 8px !important;
}

/* A phone draws no focus ring around a text field and no permanent scroll bar. */
#phone :is(input, textarea) {
  outline: none;
}

#phone * {
  scrollbar-width: none;
}

#phone textarea {
  field-sizing: content;
}

@media (width >= 900px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
  }
}
