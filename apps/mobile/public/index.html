<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="strict-origin" />
    <title>Glider</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #f5f5f4; }
      #root { display: flex; flex: 1; }
      @media (prefers-color-scheme: dark) { body { background: #0c0a09; } }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
