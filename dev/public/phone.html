<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Breezeway</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 1px solid #8886;
        border-radius: 24px;
      }
    </style>
  </head>
  <body>
    <iframe src="/preview.html" title="Breezeway at the size of a phone"></iframe>
  </body>
</html>
