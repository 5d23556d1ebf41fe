<aside class="stack">
  {% if has_preview %}
    {# YouTube refuses an embed without a Referer, which Django's default policy withholds. #}
    <iframe id="player" class="video" title="Video preview" allow="autoplay; encrypted-media" referrerpolicy="strict-origin-when-cross-origin"
      src="https://www.youtube.com/embed/{{ lesson.video_id }}?enablejsapi=1&amp;playsinline=1&amp;rel=0&amp;origin={{ request.scheme }}://{{ request.get_host }}"></iframe>
    <div id="player-error" class="video video-placeholder empty-state" hidden>
      <span class="material-symbols-outlined" aria-hidden="true">cloud_off</span>
      <strong>YouTube did not load</strong>
      <p>You can still edit the transcript.</p>
    </div>
    <div id="player-options" class="row row-spread">
      <span class="hint">Click a line to play it.</span>
      <label class="row"><input id="follow-video" type="checkbox" checked> Scroll with the video</label>
    </div>
  {% else %}
    <div class="video video-placeholder empty-state">
      <span class="material-symbols-outlined" aria-hidden="true">videocam_off</span>
      <strong>No video to preview</strong>
      {% if lesson.video_id %}<p>“{{ lesson.video_id }}” is not a YouTube ID.</p>{% endif %}
      <a class="text-link" href="{% url 'admin:catalog_lesson_change' lesson.id %}">Add a YouTube link</a>
    </div>
  {% endif %}

  <dl class="card legend">
    <dt><span class="badge badge-unknown">unknown</span></dt>
    <dd>Learners cannot tap it. Fix the split, add it to the dictionary or mark it as a name.</dd>
    <dt><span class="badge badge-unconfirmed">tones?</span></dt>
    <dd>A spelling with several pronunciations, or a name with none. Confirm what you hear.</dd>
    <dt><span class="badge">tones</span></dt>
    <dd class="romanisation">
      <span class="tone-mid">a&nbsp;mid</span>, <span class="tone-low">à&nbsp;low</span>,
      <span class="tone-falling">â&nbsp;falling</span>, <span class="tone-high">á&nbsp;high</span>,
      <span class="tone-rising">ǎ&nbsp;rising</span>
    </dd>
  </dl>
</aside>
