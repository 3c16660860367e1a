<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/icon-192.png" />
    <title>Small Scale Fisheries Catch (development)</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/app-entry.ts"></script>
  </body>
</html>
