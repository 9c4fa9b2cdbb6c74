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
        grid-template: '. frame menu' 100vh / 1fr auto 1fr;
        place-items: center start;
        margin: 0;
      }
      iframe {
        grid-area: frame;
        width: 390px;
        height: min(844px, 96vh);
        border: 1px solid #8886;
        border-radius: 24px;
      }
      iframe[data-device-type='tablet'] {
        width: 820px;
      }
      iframe[data-device-type='desktop'] {
        width: max(820px, 100vw - 240px);
      }
      button {
        grid-area: menu;
        margin: 24px;
        padding: 12px 18px;
        border: 1px solid #8886;
        border-radius: 16px;
        background: #8882;
        font: 600 15px system-ui;
        white-space: nowrap;
        cursor: pointer;
      }
      button:active {
        opacity: 0.6;
      }
      kbd {
        display: block;
        margin-top: 2px;
        font: 12px system-ui;
      }
    </style>
  </head>
  <body>
    <!-- dev/preview/BrowserLauncher.js sets data-device-type and handles the button. -->
    <iframe src="/preview.html" title="Breezeway at the size of a phone"></iframe>
    <button id="dev-menu-button" type="button">Developer menu <kbd>Ctrl+M</kbd></button>
  </body>
</html>
