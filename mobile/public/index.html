<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#f2f2f7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        word-break: auto-phrase;
        background: #f2f2f7;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        width: 80px;
        height: 80px;
        margin: auto;
        padding: 8px;
        border-radius: 22px;
        color: #2b1a12;
        background: #ff7b50;
      }
      @keyframes pulse {
        to {
          opacity: 0.5;
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        .pulse {
          animation: pulse 800ms infinite alternate;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="splash" class="pulse"><!-- mark --></div>
    <div id="root"></div>
  </body>
</html>
