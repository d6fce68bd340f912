<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Strichli</title>
    <link rel="icon" href="data:," />
    <script>
      // Expo appends the phone entry point to the body of this page. So this page has no body,
      // and the preview has a page of its own.
      location.replace(`/preview.html${location.search}`);
    </script>
  </head>
</html>
