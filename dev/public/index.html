<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waymark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      /* Keeps the preview at a phone's width in a desktop browser. */
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      @media (orientation: landscape) and (max-height: 500px) {
        #root {
          max-width: none;
        }
      }
      /* A phone draws no focus ring on a text field, and a white thumb on a switch. */
      input,
      textarea {
        outline: none;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
