<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <title>Hakika</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The splash's navy until the theme is known, so that a dark launch never flashes white. */
      body {
        overflow: hidden;
        background: var(--canvas, #0b1c5a);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
