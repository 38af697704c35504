<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Keyloom preview</title>
    <style>
      html {
        height: 100%;
        overflow: clip;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* The body is the foreground app's window. Its transform keeps modals inside it, above the keyboard. */
      body {
        height: calc(100% - var(--keyboard-height, 0px));
        margin: 0;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #keyboard {
        display: flex;
        left: 0;
        position: absolute;
        right: 0;
        top: 100%;
        user-select: none;
      }
      [data-scaled-text] {
        font-size: var(--scaled-font-size) !important;
        line-height: var(--scaled-line-height) !important;
      }
      input {
        text-overflow: ellipsis;
      }
      * {
        scrollbar-width: none;
      }
      [tabindex='-1'],
      [role='dialog'] > *,
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="keyboard" dir="ltr" aria-label="Keyboard"></aside>
  </body>
</html>
