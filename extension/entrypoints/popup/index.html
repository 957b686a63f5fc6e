<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Save to Finds</title>
    <meta name="manifest.default_area" content="navbar" />
    <link rel="stylesheet" href="./style.css" />
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
