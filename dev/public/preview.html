<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Strichli</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- expo-sqlite starts a Web Worker, which Metro serves only with lazy=true. -->
    <script src="/dev/main.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>
