<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tablemate</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <div id="announcement" aria-live="polite"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
