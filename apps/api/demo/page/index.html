<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Demo · Team Task Payroll Manager</title>
    <style>
      body {
        margin: 0;
        background: #133767;
        color: #fff;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      main {
        max-width: 560px;
        margin: auto;
        padding: 8px 16px 32px;
      }
      p,
      small {
        color: #c9d6ea;
      }
      #people {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
        gap: 8px;
      }
      button {
        min-height: 44px;
        padding: 12px;
        border: 1px solid #ffffff40;
        border-radius: 12px;
        background: #ffffff14;
        color: inherit;
        font: inherit;
        text-align: start;
        cursor: pointer;
      }
      button:hover {
        background: #ffffff2b;
      }
      button > * {
        display: block;
      }
      label {
        display: flex;
        align-items: center;
        gap: 12px;
        min-height: 44px;
      }
      input {
        flex: none;
        width: 22px;
        height: 22px;
      }
    </style>
    <script type="module" src="/demo/page.js"></script>
  </head>
  <body>
    <main>
      <h1>Team Task Payroll Manager</h1>
      <p>
        A demo of <span id="company"></span>. The company, its people and its figures are invented,
        and nothing is kept when the demo stops.
      </p>
      <h2>Sign in as</h2>
      <div id="people"></div>
      <p>
        The app opens in a tab of its own. A browser holds one account at a time, so use a private
        window to watch two people at once.
      </p>
      <h2>The clock at the door</h2>
      <button id="kiosk">Open the kiosk</button>
      <p>Everyone's PIN is <strong id="pin"></strong>.</p>
      <h2>Make things go wrong</h2>
      <label><input type="checkbox" name="offline" />Offline</label>
      <label><input type="checkbox" name="latencyMs" />Every call takes two seconds</label>
      <label><input type="checkbox" name="unavailable" />The server is down (503)</label>
      <label><input type="checkbox" name="losesReplies" />Replies to edits are lost</label>
      <label><input type="checkbox" name="forbidden" />Edits are refused (403)</label>
      <label><input type="checkbox" name="conflict" />The next task edit conflicts (409)</label>
      <button id="expire">Expire every access token</button>
      <p id="status" role="status"></p>
    </main>
  </body>
</html>
