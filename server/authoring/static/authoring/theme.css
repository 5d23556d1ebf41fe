/* The app's design tokens. config/admin_theme.py passes the same palette to django-unfold. */

:root {
  --surface: #ffffff;
  --tint: #eaf0f7;
  --border: #e5e7eb;
  --text: #102a43;
  --text-secondary: #486581;
  --text-muted: #5f6c7b;
  --primary: #17324d;
  --on-primary: #ffffff;
  --danger: #a8423e;
  --danger-tint: #fbebea;
  --warning: #7a5600;
  --warning-tint: #fcefc7;
  --success: #356a2e;
  --success-tint: #e7f3e4;
  --tone-mid: #5c5650;
  --tone-low: #9a4f24;
  --tone-falling: #963d72;
  --tone-high: #25669b;
  --tone-rising: #3c7434;
  --card-shadow: 0 6px 14px rgb(15 23 42 / 5%);
  /* Looped typefaces only, as learners are taught. */
  --font-thai: Sarabun, 'Noto Sans Thai Looped', Thonburi, 'Leelawadee UI', Tahoma, Loma;
  /* Inter moves a tone mark on ɔ to the next letter. */
  --font-romanisation: 'Noto Sans', 'Segoe UI', 'Lucida Grande', 'DejaVu Sans', Arial;
}

:root.dark {
  color-scheme: dark;
  --surface: #142334;
  --tint: #1e3550;
  --border: #25384d;
  --text: #f0f4f8;
  --text-secondary: #b4c5d6;
  --text-muted: #93a5b8;
  --primary: #dce8f5;
  --on-primary: #102a43;
  --danger: #f0a19c;
  --danger-tint: #43262b;
  --warning: #f0d486;
  --warning-tint: #40371a;
  --success: #9ad08f;
  --success-tint: #1d3a2b;
  --tone-mid: #cfc8c0;
  --tone-low: #eba679;
  --tone-falling: #e8a0ca;
  --tone-high: #86beeb;
  --tone-rising: #9ad08f;
  --card-shadow: none;
  /* django-unfold puts white text on this colour in both themes, and navy is lost on dark. */
  --color-primary-600: #2f6ea5;
}

body {
  --color-red-600: #a8423e;
  --font-sans: Inter, var(--font-thai), sans-serif;
}

[lang='th'] {
  font-family: var(--font-thai), sans-serif;
  line-height: 1.75;
}

.romanisation {
  font-family: var(--font-romanisation), sans-serif;
}

.tone-mid {
  color: var(--tone-mid);
}

.tone-low {
  color: var(--tone-low);
}

.tone-falling {
  color: var(--tone-falling);
}

.tone-high {
  color: var(--tone-high);
}

.tone-rising {
  color: var(--tone-rising);
}

.page-title {
  color: var(--text);
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 34px;
  overflow-wrap: anywhere;
}

.section-title {
  color: var(--text);
  font-size: 17px;
  font-weight: 700;
  line-height: 24px;
}

.section-label {
  color: var(--text-muted);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.hint {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 400;
}

.headword {
  color: var(--text);
  font-size: 20px;
  font-weight: 500;
}

.login .bg-cover {
  background-position: center;
}

/* django-unfold repeats the column names in each cell of its history table at every width. */
@media (min-width: 64rem) {
  #content [data-label]::before {
    display: none;
  }
}

.dark .text-primary-600 {
  color: var(--color-primary-500);
}
