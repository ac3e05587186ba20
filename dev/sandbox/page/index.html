<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Onefold sandbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="sandbox.css" />
    <script type="module" src="sandbox.js"></script>
  </head>
  <body>
    <main>
      <h1>Onefold sandbox</h1>
      <p>Plays the outside world for the local app.</p>
      <label
        >Account
        <select id="account"></select
      ></label>

      <form class="account-action">
        <h2>Send a deposit</h2>
        <label
          >Asset
          <select id="symbol" name="symbol"></select
        ></label>
        <label>Amount <input name="amount" inputmode="decimal" value="50" /></label>
        <div><button value="deposit">Send deposit</button></div>
        <output></output>
      </form>

      <form class="account-action">
        <h2>Pay with the card</h2>
        <label>Merchant <input name="merchant" value="Corner Noodle Bar" /></label>
        <label
          >Category
          <select name="mcc">
            <option value="5812">Dining</option>
            <option value="5411">Groceries</option>
            <option value="4111">Transport</option>
            <option value="7832">Entertainment</option>
            <option value="5651">Shopping</option>
            <option value="7011">Travel</option>
            <option value="4900">Bills</option>
            <option value="8011">Other</option>
          </select>
        </label>
        <label>Amount in USD <input name="amount" inputmode="decimal" value="18.50" /></label>
        <div>
          <button value="pay">Pay and settle</button><button value="authorize">Hold only</button>
        </div>
        <output></output>
      </form>

      <form class="account-action">
        <h2>Decide the identity check</h2>
        <label
          >Reason, if rejected
          <input name="reason" value="The document photo is too blurry to read."
        /></label>
        <div><button value="approve">Approve</button><button value="reject">Reject</button></div>
        <output></output>
      </form>

      <form id="switches">
        <h2>For all accounts</h2>
        <label class="switch"
          ><input type="checkbox" name="isReviewAutomatic" /> Approve identity checks after a few
          seconds</label
        >
        <label class="switch"
          ><input type="checkbox" name="isFeedPaused" /> Pause the price feed</label
        >
        <output></output>
      </form>
    </main>
  </body>
</html>
