<!doctype html>
<html lang="bs" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #006f71;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Za ovu aplikaciju je potreban JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
