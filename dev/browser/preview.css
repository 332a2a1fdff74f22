@font-face {
    font-family: Ionicons;
    src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}

/* A phone detaches the tabs and screens that are not in front. A browser only puts them behind. */
[style*='z-index: -1'] > [aria-hidden='true'],
[style*='visibility: hidden'][aria-hidden='true'] {
    content-visibility: hidden;
}

dialog {
    padding: 20px;
    border: 0;
    border-radius: 20px;
    font:
        16px system-ui,
        sans-serif;
}
dialog.light {
    color-scheme: light;
}
dialog.dark {
    color-scheme: dark;
}
dialog form {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}
dialog :is(input, button) {
    min-height: 44px;
    padding: 0 12px;
    font: inherit;
}

/* A phone’s multi-line input grows by itself. */
textarea {
    field-sizing: content;
}
