<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Viço</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <!-- The body element has no end tag: Expo CLI would insert the phone entry's script before it. -->
  <body>
    <main id="root"></main>
    <aside id="panel"></aside>
    <script src="/dev/index.ts.bundle?platform=web&dev=true&hot=false" defer></script>
</html>
