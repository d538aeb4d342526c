<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Porchlight</title>
    <style>
      body {
        max-width: 28rem;
        margin: 4rem auto;
        padding: 0 1.25rem;
        font:
          1.0625rem/1.5 system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Porchlight</h1>
      <p>This is a private messenger. It works in the Porchlight app, not in a browser.</p>
      <p>
        If you were invited, copy the whole invitation and paste it into
        <strong>Invite code</strong> in the app. Ask the person who invited you how to get the app.
      </p>
    </main>
  </body>
</html>
