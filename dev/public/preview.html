<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Breezeway</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A mouse drag scrolls, so it must not select text. Text fields are unaffected. */
      body {
        user-select: none;
      }
      /* Unlike a phone, react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* A modal that opens from the keyboard focuses its backdrop. */
      [aria-hidden='true']:focus {
        outline: none;
      }
      /* A covered screen keeps its size, as on a phone. At height 0, Plan's sheet can collapse. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="dev-menu"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
