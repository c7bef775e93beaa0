<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' blob:; worker-src blob: data:; style-src 'unsafe-inline'; img-src blob: data:; connect-src blob: data:"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover"
    />
    <style>
      #map {
        position: fixed;
        inset: 0;
        -webkit-tap-highlight-color: transparent;
        -webkit-touch-callout: none;
        -webkit-user-select: none;
        user-select: none;
      }
      canvas {
        position: absolute;
        outline: none;
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="map" aria-hidden="true"></div>
    <!-- scripts -->
  </body>
</html>
