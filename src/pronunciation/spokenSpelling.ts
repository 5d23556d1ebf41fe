// These words are taught with their spoken tone, and a voice may read the written one.
const RESPELLINGS = [
  { thai: 'ไหม', romanisation: 'mái', spokenThai: 'มั้ย' },
  { thai: 'เขา', romanisation: 'káo', spokenThai: 'เค้า' },
  { thai: 'ฉัน', romanisation: 'chán', spokenThai: 'ชั้น' },
];

/** The text that makes a voice say `word` alone with the tones of its romanisation. */
export function getSpokenSpelling(word: { thai: string; romanisation: string }): string {
  const respelling = RESPELLINGS.find(
    ({ thai, romanisation }) => thai === word.thai && romanisation === word.romanisation,
  );
  return respelling?.spokenThai ?? word.thai;
}
