<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Himma</title>
    <link rel="icon" href="../../assets/mark.svg" />
    <link rel="stylesheet" href="./src/page.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" lang="en"></aside>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
