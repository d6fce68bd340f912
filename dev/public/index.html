<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Strichli</title>
    <link rel="icon" href="data:," />
    <script>
      // Expo appends the phone entry point to this page, so the preview has a page of its own.
      location.replace(`/preview.html${location.search}`);
    </script>
  </head>
  <body></body>
</html>
