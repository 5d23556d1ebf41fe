/* The colours are in pages/colors.css. config/admin_theme.py has django-unfold's scales of them. */

:root {
  color-scheme: light;
  --card-shadow: 0 6px 14px rgb(15 23 42 / 5%);
  /* Looped typefaces only, as learners are taught. */
  --font-thai: Sarabun, 'Noto Sans Thai Looped', Thonburi, 'Leelawadee UI', Tahoma, Loma;
  /* Inter moves a tone mark on ɔ to the next letter. */
  --font-romanisation: 'Noto Sans', 'Segoe UI', 'Lucida Grande', 'DejaVu Sans', Arial;
}

:root.dark {
  color-scheme: dark;
  --card-shadow: none;
  /* django-unfold puts white text on this colour in both themes, and navy is lost on dark. */
  --color-primary-600: #2f6ea5;
}

body {
  --color-green-500: var(--success);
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
