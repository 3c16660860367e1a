<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="stylesheet" href="/src/panel/panel.css" />
    <title>Small Scale Fisheries Catch: dev panel</title>
  </head>
  <body>
    <iframe title="The app" src="/app/" allow="clipboard-write"></iframe>
    <main>
      <h1>Dev panel</h1>
      <p>The real app, server and database. <a href="/app/">Open the app at full width</a>.</p>
      <h2>Demo sign-ins</h2>
      <p>
        Demo Fisheries is made up: its people, catches and prices are generated. Sign in as its
        admin, or type a monitor's card under “I have a code”.
      </p>
      <dl id="sign-ins"></dl>
      <form id="conditions">
        <h2>Conditions at the beach</h2>
        <label
          >Network
          <select name="network">
            <option value="online">Online</option>
            <option value="airplane">Airplane mode</option>
            <option value="lostReplies">Replies are lost</option>
            <option value="captivePortal">Out of airtime</option>
          </select></label
        >
        <label
          >GPS
          <select name="gps">
            <option value="accurate">Accurate to 8 m</option>
            <option value="inaccurate">Accurate to 240 m</option>
            <option value="slow">First fix after 20 s</option>
            <option value="stale">Only a two-hour-old fix</option>
            <option value="noFix">No fix</option>
            <option value="denied">Permission denied</option>
          </select></label
        >
        <label
          >Phone's clock
          <select name="clockOffsetDays">
            <option value="0">Right</option>
            <option value="3">3 days fast</option>
            <option value="-1">1 day slow</option>
            <option value="-6200">17 years slow</option>
          </select></label
        >
      </form>
      <h2>Mail</h2>
      <div id="mail"></div>
    </main>
    <script type="module" src="/src/panel/panel.ts"></script>
  </body>
</html>
