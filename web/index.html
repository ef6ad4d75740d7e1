<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1a237e" />
    <meta name="description" content="Business forms that work offline." />
    <title>Triplicate</title>
    <link rel="icon" href="/icon.png" type="image/png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link
      rel="preload"
      href="../node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf"
      as="font"
      crossorigin
    />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript
      >Triplicate needs JavaScript. Turn it on in your browser and reload this page.</noscript
    >
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
