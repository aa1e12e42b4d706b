<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>Moto Diary</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* What `View` and `Text` start from, for the twins in components/main/shared/host. `:where` lets any style win. */
      :where(.press-area, .plain-text) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.press-area) {
        position: relative;
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        touch-action: manipulation;
      }
      :where(.press-area:enabled) {
        cursor: pointer;
      }
      :where(.press-area:enabled:active) {
        opacity: 0.6;
      }
      :where(.plain-text) {
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <noscript>Moto Diary needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The first formatter loads the browser's locale data, which can happen while the app's script arrives.
      setTimeout(() => new Intl.NumberFormat().format(0));
    </script>
  </body>
</html>
