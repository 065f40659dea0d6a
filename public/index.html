<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- Expo fills in the title, and adds the theme colour, description and favicon, from app.config.ts. -->
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f5f0e8;
        /* Pulling down on a phone must not reload the page during a song. */
        overscroll-behavior: none;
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
    <script>
      // Runs before the first paint, so a reload of Performance is dark while the bundle loads.
      if (location.pathname === '/perform') {
        const stageColor = '#0a0a0a';
        document.documentElement.style.background = stageColor;
        document.querySelector('meta[name="theme-color"]')?.setAttribute('content', stageColor);
      }
    </script>
    <noscript>Footlines needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
