{% extends "pages/base.html" %}

{% block title %}Terms of Use{% endblock %}

{% block content %}
  <p class="section-label">Updated 9 January 2027</p>
  <h1>Terms of Use</h1>
  <p>Siang teaches Thai from subtitled videos. By using it, you agree to these terms.</p>

  <dl class="card">
    <dt>Siang Plus pays for the study tools</dt>
    <dd>Transcripts, translations and word lookups. The videos are free on YouTube.</dd>
    <dt>Cancel whenever you like</dt>
    <dd>Your app store manages the subscription.</dd>
    <dt>Your words are yours</dt>
    <dd>You can review and export them with or without a subscription.</dd>
  </dl>

  <h2>Videos from YouTube</h2>
  <p>
    Siang uses YouTube API Services to play videos in YouTube’s embedded player. By using Siang, you
    agree to be bound by the <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>.
    The <a href="https://policies.google.com/privacy">Google Privacy Policy</a> covers what the player
    collects.
  </p>
  <p>
    Videos belong to their creators and need an internet connection; Siang never downloads them. A
    creator or YouTube can remove or restrict a video at any time, and we may add, change or withdraw
    lessons.
  </p>

  <h2>Siang Plus</h2>
  <ul>
    <li>
      Where it is on sale, Siang Plus is a monthly or yearly subscription, charged to your app store
      account. You see the price and terms before you buy.
    </li>
    <li>
      Eligible new subscribers start the yearly plan with a 7-day free trial, and are charged when it
      ends.
    </li>
    <li>
      It renews automatically unless you cancel at least 24 hours before the trial or period ends.
      Cancel in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
      <a href="https://play.google.com/store/account/subscriptions">Google Play</a>, which also handle
      refunds.
    </li>
    <li>Deleting the app, your account or your local data does not cancel it.</li>
  </ul>

  <h2>Your words and your account</h2>
  <p>
    Saved words and review history are stored only on your phone, even when you are signed in. We
    can’t restore them, so export them from Profile before you change phones or delete the app.
  </p>
  <p>
    An account is optional. Sign in only with an email address that is yours. You can
    <a href="{% url 'request_deletion' %}">delete your account</a> at any time, and our
    <a href="{% url 'privacy' %}">Privacy Policy</a> says what we keep.
  </p>

  <h2>Lessons and dictionary</h2>
  <p>
    Lessons are for your own study. Don’t resell them or disrupt the service. Dictionary data from
    open sources keeps its own licence, and is credited in the app.
  </p>
  <p>
    Some lessons, translations and dictionary entries were written by a language model, and any of
    them can contain mistakes. Don’t rely on them where a mistake could cause harm.
  </p>

  <h2>Our responsibility</h2>
  <p>
    Siang is provided as it is, and may sometimes be unavailable. As far as the law allows, we are
    not liable for indirect loss or lost data. Nothing here limits your rights as a consumer.
  </p>

  <h2>Changes and contact</h2>
  <p>
    When these terms change, so does the date at the top. Send questions and corrections to
    <a href="mailto:{{ support_email }}">{{ support_email }}</a>.
  </p>
{% endblock %}
