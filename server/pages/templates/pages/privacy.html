{% extends "pages/base.html" %}

{% block title %}Privacy Policy{% endblock %}

{% block content %}
  <p class="section-label">Updated 9 January 2027</p>
  <h1>Privacy Policy</h1>
  <p>What Siang keeps, where it keeps it, and how you remove it.</p>

  <dl class="card">
    <dt>Your words stay on your phone</dt>
    <dd>Saved words, notes and review history are never uploaded to us.</dd>
    <dt>An account is optional</dt>
    <dd>If you sign in, your email address is the only personal detail we ask for.</dd>
    <dt>No tracking by Siang</dt>
    <dd>We use no analytics or advertising tools, and we sell no data.</dd>
  </dl>

  <h2>On your phone</h2>
  <p>
    The app stores your saved words, notes, review history, lesson progress, settings and
    subscription status, a daily backup of your vocabulary, and copies of the lessons that you open.
    If you sign in, it also stores your email address and, in secure storage, a sign-in token. Your
    phone’s own backup may include this data. An export goes only where you send it.
  </p>
  <p>
    Words are read aloud by your phone’s speech engine, which follows your phone’s settings. The app
    does not use the microphone, the camera or your location.
  </p>

  <h2>On our server</h2>
  <ul>
    <li>
      <strong>Your account,</strong> if you sign in: your email address, a random ID, the date you
      joined and a sign-in token. We keep them until you delete the account.
    </li>
    <li>
      <strong>Sign-in codes:</strong> your email address and a scrambled copy of the code, until you
      use it or shortly after it expires in {{ code_lifetime_minutes }} minutes. The email waits
      in a queue until our email provider takes it for delivery. We send no other email.
    </li>
    <li>
      <strong>Sign-in counts,</strong> to prevent abuse: how many requests came from your email and
      IP address. Both addresses are scrambled, and each count is deleted within two hours.
    </li>
  </ul>
  <p>
    Like any server, ours sees your IP address when the app connects. We don’t record which lessons
    you open. “More definitions” sends the one word that you look up, without your account, and we
    don’t log it.
  </p>

  <h2>Videos from YouTube</h2>
  <p>
    Siang uses YouTube API Services to play videos in YouTube’s embedded player. When you open a
    lesson, your phone connects to YouTube. Google receives your IP address, details of your device
    and what you watch, and it may store cookies on your phone and show ads. The
    <a href="https://policies.google.com/privacy">Google Privacy Policy</a> and the
    <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a> apply. Siang has no access
    to your Google account.
  </p>

  <h2>Payments</h2>
  <p>
    Any purchase is handled by your app store. Our server receives no payment details or receipts.
  </p>

  <h2>Removing your data</h2>
  <ul>
    <li>
      To clear your phone and sign out, choose “Delete all local data” in Profile. Your subscription
      status, the phone’s web cache and YouTube’s cookies stay until you uninstall the app.
    </li>
    <li>
      To clear our server, delete your account in Profile or
      <a href="{% url 'request_deletion' %}">on the web</a>.
    </li>
  </ul>

  <h2>Contact</h2>
  <p>
    For a question, a complaint or a copy of your data, write to
    <a href="mailto:{{ support_email }}">{{ support_email }}</a>.
  </p>
{% endblock %}
