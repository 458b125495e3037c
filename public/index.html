<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A0C14" media="(prefers-color-scheme: dark)" />
    <!-- Safari otherwise links seven-digit northings as telephone numbers. -->
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #ffffff;
      }
      html {
        /* Pull-to-refresh would reload the page during entry. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until React renders. */
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0c14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
