<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <link rel="icon" href="/static/favicon.png" />
    <link rel="stylesheet" href="/static/base.css" />
    <link rel="stylesheet" href="/static/form-fields.css" />
    <style>
      :root {
        --accent: #15181f;
        --on-accent: #fff;
      }
      main {
        max-width: 440px;
        padding-top: 32px;
      }
    </style>
  </head>
  <body>
    <header class="notice-bar">Test gateway. No money moves.</header>
    <main>
      <p class="overline">{{ details.description }}</p>
      <h1>{{ amount_text }}</h1>
      <form method="post" class="field-stack">
        <div class="form-field">
          <label for="card-number">Test card</label>
          <input id="card-number" value="4242 4242 4242 4242" readonly />
        </div>
        <button class="button" name="outcome" value="succeeded">Confirm payment</button>
        <button class="button is-secondary" name="outcome" value="failed">Decline card</button>
        <button class="button is-secondary" name="outcome" value="silent">Stay silent</button>
      </form>
    </main>
  </body>
</html>
