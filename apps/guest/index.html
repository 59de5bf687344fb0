<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="" />
    <meta
      name="description"
      content="Request songs and vote for what's next. No app, no account."
    />
    <title>Aux Populi</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to join the party.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
