:root {
    color-scheme: light dark;
    font:
        14px/1.45 system-ui,
        sans-serif;
}
body {
    display: flex;
    height: 100vh;
    margin: 0;
    background: light-dark(#ececf0, #060606);
}
aside {
    flex: 0 0 380px;
    padding: 4px 20px 20px;
    overflow: auto;
    background: light-dark(#fff, #1c1c1e);
}
main {
    position: relative;
    flex: 1;
    overflow: hidden;
}

iframe {
    position: absolute;
    top: 50%;
    left: 50%;
    translate: -50% -50%;
    border: 10px solid #333;
    border-radius: 32px;
}

nav {
    position: sticky;
    top: -4px;
    padding: 8px 0;
    background: inherit;
}

section {
    scroll-margin-top: 44px;
}

a {
    color: light-dark(#0065d2, #4db6ff);
}

h1 {
    margin-bottom: 0;
    font-size: 20px;
}
h2 {
    margin: 22px 0 6px;
    font-size: 11px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
}
article {
    padding: 8px 0;
    border-top: 1px solid light-dark(#e0e0e0, #2c2c2e);
}
p {
    margin: 2px 0;
}
code {
    font-size: 12px;
    user-select: all;
}
pre {
    margin: 6px 0;
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
}
button {
    margin: 4px 6px 0 0;
    padding: 6px 12px;
    border: 0;
    border-radius: 10px;
    font: inherit;
    font-weight: 600;
    color: light-dark(#6200ee, #bb86fc);
    background: light-dark(#6200ee1a, #bb86fc1a);
    cursor: pointer;
}
button:disabled {
    opacity: 0.5;
}

button[aria-pressed='true'] {
    color: light-dark(#fff, #000);
    background: light-dark(#6200ee, #bb86fc);
}

#logins button {
    float: right;
    margin: 0;
}

@media (width < 760px) {
    body {
        display: block;
    }

    main {
        height: 100vh;
    }
}
