@font-face {
  font-family: 'MaterialIcons-Regular';
  font-display: block;
  src: url('../node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body {
  height: 100%;
}

body {
  display: flex;
  flex-direction: column;
  margin: 0;
  overflow: hidden;
  color-scheme: light;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* The launch screen, shown until the app has rendered. An SVG would block the main thread. */
#root:empty {
  background: #1a237e url('/icon.png') center / 144px no-repeat;
}

/* The form's scroller, as a layout root: a keystroke lays out none of its ancestors. */
div[role='document'] {
  position: absolute;
  inset: 0;
  contain: strict;
}

/* Its content and list cells are plain stacks, for which block layout is cheaper than flex. */
div[role='document'],
div[role='document'] > div,
div[role='document'] > div > div {
  display: block;
}

/* The date dialog has a calendar of its own. */
input[type='date']::-webkit-calendar-picker-indicator {
  display: none;
}
