<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="stylesheet" href="/page.css" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>Family Calendar needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
