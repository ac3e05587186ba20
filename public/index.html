<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="One balance for trading, card spending and savings." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f3f6fc" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0a1428" media="(prefers-color-scheme: dark)" />
    <title>Onefold</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f6fc, #0a1428);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Onefold.</noscript>
    <div id="root"></div>
  </body>
</html>
