<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Forefeel</title>
    <link rel="icon" href="./host/mark.svg" />
  </head>
  <body>
    <div id="root">Loading Forefeel…</div>
    <script type="module" src="./host/main.tsx"></script>
  </body>
</html>
