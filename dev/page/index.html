<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Tackline dev page</title>
        <link rel="stylesheet" href="page.css" />
    </head>
    <body>
        <aside>
            <h1>Tackline dev page</h1>
            <nav>
                <a href="#logins">Logins</a> · <a href="#billing">Billing</a> ·
                <a href="#mail">Sent mail</a> · <a href="/" target="_blank">The app alone</a>
            </nav>
            <section id="frame"><h2>Device</h2></section>
            <section id="logins"><h2>Logins</h2></section>
            <section id="billing"><h2>Billing</h2></section>
            <section id="mail"><h2>Sent mail</h2></section>
        </aside>
        <main>
            <iframe
                title="Tackline"
                src="/"
                width="390"
                height="844"
                allow="microphone; clipboard-write"
            ></iframe>
        </main>
        <script type="module" src="frame.js"></script>
        <script type="module" src="logins.js"></script>
        <script type="module" src="billing.js"></script>
        <script type="module" src="mail.js"></script>
    </body>
</html>
