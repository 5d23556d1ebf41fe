<ul>
  <li>
    <strong>Your subscription.</strong> Cancel it in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
  </li>
  <li>
    <strong>Your saved words.</strong> They are only on your phone. To remove them, choose
    “Delete all local data” in Profile.
  </li>
</ul>
