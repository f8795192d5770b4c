<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Demo ID</title>
  <style>
    form {
      display: grid;
      gap: 12px;
      max-width: 340px;
      margin: 32px auto;
      font: 16px system-ui;
    }
    input,
    button {
      min-height: 48px;
      padding: 0 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>Demo ID</h1>
    <p>This local provider stands in for Google. It accepts any email address.</p>
    <label for="email">Email</label>
    <input id="email" name="email" type="email" value="social@nearpost.test" required />
    <button name="outcome" value="verified">Continue</button>
    <button name="outcome" value="access_denied" formnovalidate>Cancel</button>
    <button name="outcome" value="unverified">Simulate an unverified email</button>
    <button name="outcome" value="server_error" formnovalidate>Simulate a provider error</button>
  </form>
</html>
