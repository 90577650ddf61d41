<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <script type="module" src="/src/configure-zod.ts"></script>
    <title>Halaqa</title>
    <link rel="icon" href="/favicon.png" sizes="32x32" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <!-- vite.config.ts adds the script of the entry point that PUSH_SERVICE chooses. -->
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
