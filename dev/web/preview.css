@font-face {
  font-family: Roboto-Regular;
  src: url('../../android/app/src/main/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../../android/app/src/main/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../../android/app/src/main/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: Roboto-ExtraBold;
  src: url('../../android/app/src/main/assets/fonts/Roboto-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Android draws scroll bars over the content; a browser's would take width from it. */
* {
  scrollbar-width: none;
}

/*
 * On Android a covered screen keeps its layout. In a browser React Navigation gives it
 * `display: none`, where FlashList measures every row as 0 px and mounts the entire list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.preview {
  display: flex;
  height: 100%;
  background: #82829b;
}

.preview nav {
  display: flex;
  width: 320px;
}

.preview main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
}

.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #0b0d14;
  border-radius: 36px;
}
