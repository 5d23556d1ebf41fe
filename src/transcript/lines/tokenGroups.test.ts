import { groupTokens } from './tokenGroups';

/** In `segmentedText`, "|" and spaces separate tokens. */
function groupText(segmentedText: string) {
  const thai = segmentedText.replaceAll('|', '');
  let endChar = 0;
  const tokens = segmentedText.split(/[| ]/).map((text) => {
    const startChar = thai.indexOf(text, endChar);
    endChar = startChar + text.length;
    return { text, lemmaId: null, startChar, endChar, meaningIndex: 0 };
  });
  return groupTokens(thai, tokens);
}

test.each([
  ['each word is its own group', 'ขอ|กาแฟ', ['ขอ', 'กาแฟ']],
  ['ๆ stays with its word', 'ช้า|ๆ|นะ', ['ช้าๆ', 'นะ']],
  ['ๆ stays with its word across a space', 'ช้า ๆ นะ', ['ช้า ๆ', 'นะ']],
  ['closing marks stay with the previous word', 'จริง|!|?|นะ', ['จริง!?', 'นะ']],
  ['brackets stay with the words inside them', 'ชา (|ไม่|หวาน|)', ['ชา', '(ไม่', 'หวาน)']],
  [
    'straight quotes stay with the words inside them',
    'ว่า|"|ไม่|ไป|"|นะ',
    ['ว่า', '"ไม่', 'ไป"', 'นะ'],
  ],
  ['a foreign word stays whole', 'ใช้ Wi|-|Fi ฟรี', ['ใช้', 'Wi-Fi', 'ฟรี']],
  ['a number is separate from the next word', '60|บาท', ['60', 'บาท']],
  ['an emoji stays whole', 'ดี|👍|🏽|มาก', ['ดี', '👍🏽', 'มาก']],
])('%s', (_name, segmentedText, expectedTexts) => {
  expect(groupText(segmentedText).map((group) => group.text)).toEqual(expectedTexts);
});

test('only a group with a Thai word has a word to press', () => {
  const words = groupText('60 (|บาท|)').map((group) => group.word?.text);

  expect(words).toEqual([undefined, 'บาท']);
});

test('a space after a group ends a phrase', () => {
  const phraseEnds = groupText('สวัสดี|ค่ะ รับ').map((group) => group.endsPhrase);

  expect(phraseEnds).toEqual([false, true, false]);
});
