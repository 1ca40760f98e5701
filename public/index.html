<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1c1410" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The app sets --page and --focus from the chosen theme. */
      html,
      body,
      #root {
        height: 100%;
        background: var(--page, #1c1410);
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #f5f0eb;
      }
      body :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
      }
      /* A field's box shows its focus. */
      body :is(input, textarea):focus-visible {
        outline: none;
      }
      input,
      textarea {
        scroll-margin: 32px;
      }
      * {
        scrollbar-width: thin;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
