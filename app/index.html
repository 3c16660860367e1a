<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#06424A" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Small Scale Fisheries Catch</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/platform/browser/main.ts"></script>
  </body>
</html>
