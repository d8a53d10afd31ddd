<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=1024" />
        <meta name="color-scheme" content="dark" />
        <title>%WEB_TITLE%</title>
    </head>
    <body>
        <noscript>The Lineside Designer needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
