/* The app's colours, for the web pages and the admin. `color-scheme` selects light or dark. */

:root {
  --background: light-dark(#fafafa, #0b1622);
  --surface: light-dark(#ffffff, #142334);
  --tint: light-dark(#eaf0f7, #1e3550);
  --border: light-dark(#e5e7eb, #25384d);
  --text: light-dark(#102a43, #f0f4f8);
  --text-secondary: light-dark(#486581, #b4c5d6);
  --text-muted: light-dark(#5f6c7b, #93a5b8);
  --primary: light-dark(#17324d, #dce8f5);
  --on-primary: light-dark(#ffffff, #102a43);
  --danger: light-dark(#a8423e, #f0a19c);
  --danger-tint: light-dark(#fbebea, #43262b);
  --warning: light-dark(#7a5600, #f0d486);
  --warning-tint: light-dark(#fcefc7, #40371a);
  --success: light-dark(#356a2e, #9ad08f);
  --success-tint: light-dark(#e7f3e4, #1d3a2b);
  --tone-mid: light-dark(#5c5650, #cfc8c0);
  --tone-low: light-dark(#9a4f24, #eba679);
  --tone-falling: light-dark(#963d72, #e8a0ca);
  --tone-high: light-dark(#25669b, #86beeb);
  --tone-rising: light-dark(#3c7434, #9ad08f);
}
