/* The names that the phone builds link these files under. */
@font-face {
  font-family: NotoSansJP_400Regular;
  src: url('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf');
}

@font-face {
  font-family: NotoSansJP_700Bold;
  font-weight: 400 700;
  src: url('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  font-family: NotoSansJP_400Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}
