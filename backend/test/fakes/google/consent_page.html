<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Choose a test account</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#f8faff, #0b1220);
        --surface: light-dark(#ffffff, #151e30);
        --text: light-dark(#202124, #f8fafc);
        --secondary: light-dark(#5f6368, #a6b3c6);
        --border: light-dark(#e4e8ef, #263244);
        --primary: light-dark(#1a73e8, #2563eb);
        --link: light-dark(#1765cc, #8ab4f8);
        --tint: light-dark(#e8f0fe, #17345c);
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 15px/21px Inter, system-ui, sans-serif; }
      form { max-width: 440px; margin: 0 auto; padding: 32px 16px 24px; }
      .badge { padding: 4px 10px; border-radius: 12px; background: var(--tint); color: var(--link); font-size: 12px; font-weight: 600; }
      h1 { margin: 16px 0 8px; font-size: 28px; line-height: 34px; }
      p { margin: 0; color: var(--secondary); }
      h2 { margin: 24px 4px 8px; color: var(--secondary); font-size: 12px; letter-spacing: 0.6px; text-transform: uppercase; }
      fieldset { min-width: 0; margin: 0; padding: 0; overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
      label { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 12px 16px; cursor: pointer; }
      label + label { border-top: 1px solid var(--border); }
      .avatar { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; background: var(--tint); color: var(--link); font-weight: 600; }
      .text { flex: 1; min-width: 0; overflow-wrap: anywhere; }
      small { display: block; color: var(--secondary); font-size: 13px; }
      input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--primary); }
      .actions { display: flex; flex-direction: row-reverse; gap: 12px; margin-top: 24px; }
      button { flex: 1; min-height: 52px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); color: var(--link); font: inherit; font-size: 16px; font-weight: 600; cursor: pointer; }
      button[value='allow'] { border: 0; background: var(--primary); color: #ffffff; }
      button:active { opacity: 0.8; }
    </style>
  </head>
  <body>
    <form method="post">
      <span class="badge">Test sign-in</span>
      <h1>Choose an account</h1>
      <p>These sample mailboxes live on your computer. Nothing is sent to Google.</p>
      <h2 id="accounts">Continue to Topcard as</h2>
      <fieldset aria-labelledby="accounts">$mailboxes</fieldset>
      <h2 id="scopes">Allow Topcard to</h2>
      <fieldset aria-labelledby="scopes">$scopes</fieldset>
      <div class="actions">
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="cancel">Cancel</button>
      </div>
    </form>
  </body>
</html>
