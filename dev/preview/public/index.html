<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Porchlight</title>
    <link rel="icon" href="/preview/icon.svg" />
    <link rel="stylesheet" href="/preview/app.css" />
    <link rel="stylesheet" href="/preview/page.css" />
    <script defer src="/preview/app.js"></script>
  </head>
  <body>
    <div id="root">
      <div class="splash">
        <img src="/preview/icon.svg" alt="" width="88" height="88" />
        <p role="status">Starting Porchlight…</p>
      </div>
    </div>
  </body>
</html>
