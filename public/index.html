<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FDF3EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1E171D" media="(prefers-color-scheme: dark)" />
    <title>Online Kids Therapy</title>
    <style>
      /* The theme's ground, painted before any script has come. */
      body {
        background: #fdf3ea;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1e171d;
        }
      }
      /* The app fills the window, and scrolls its own screens. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Online Kids Therapy needs JavaScript. Please turn it on in your browser.</noscript>
    <div id="root"></div>
  </body>
</html>
