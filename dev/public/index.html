<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* As on a phone: a multiline field grows with its text, and scroll bars take no space. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
    <script>
      // react-native-web's lists render more rows from an idle callback, which a busy Chromium may
      // never run. On a phone they use a timer.
      const requestIdle = requestIdleCallback;
      window.requestIdleCallback = (callback, options = { timeout: 50 }) =>
        requestIdle(callback, options);
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
