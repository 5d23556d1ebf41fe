import { buildSavedWord } from '@/testing/wordFactories';

import { serialiseAnkiFile } from './ankiFile';

test("the file has Anki's headers and a front, a back and tags for each word", () => {
  expect(serialiseAnkiFile([buildSavedWord({ note: 'Iced' })]).split('\n')).toEqual([
    '#separator:Tab',
    '#html:true',
    '#notetype:Basic',
    '#columns:Front\tBack\tTags',
    '#tags column:3',
    '"<p>กาแฟ</p><p>gaa-fɛɛ</p>"\t' +
      '"<p>coffee (noun)</p><p>ขอกาแฟหน่อย<br>Some coffee, please.</p><p>Iced</p>"\tsiang',
    '',
  ]);
});

test('a known word is tagged', () => {
  expect(serialiseAnkiFile([buildSavedWord({ status: 'known' })])).toContain('\tsiang known\n');
});

test.each([
  ['markup', '<b>a & b</b>', '&#60;b&#62;a &#38; b&#60;/b&#62;'],
  ['a tab and quotes', 'a\t"b"', 'a&#9;&#34;b&#34;'],
  ['line breaks', 'a\r\n#b\rc', 'a<br>#b<br>c'],
  ['a formula', '=1+1', '&#61;1&#43;1'],
  ['a media tag', '[sound:a.mp3]', '&#91;sound:a.mp3]'],
])('a note with %s stays text', (_, note, expectedHtml) => {
  expect(serialiseAnkiFile([buildSavedWord({ note })])).toContain(`<p>${expectedHtml}</p>"\t`);
});
