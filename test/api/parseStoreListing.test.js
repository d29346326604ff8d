import { parseStoreListing } from '../../src/api/parseStoreListing';
import { createDataBlock, createRecordBlock, createStorePage } from '../support/createStorePage';

const packageName = 'com.example.notes';
const updatedAt = Date.UTC(2026, 10, 3);

const parsePage = listing =>
  parseStoreListing(createStorePage({ packageName, ...listing }), packageName);

describe.each([
  ['dense', false],
  ['sparse', true],
])('a %s record', (_form, isSparse) => {
  test('gives its version, date and release notes', () => {
    expect(parsePage({ isSparse, version: '2.4.1', updatedAt, releaseNotesHtml: 'New' })).toEqual({
      status: 'found',
      version: '2.4.1',
      updatedAt,
      releaseNotes: 'New',
    });
  });

  test('without a version varies, although reviews on the page carry one', () => {
    expect(parsePage({ isSparse, updatedAt })).toEqual({
      status: 'varies',
      version: null,
      updatedAt,
      releaseNotes: null,
    });
  });
});

test('the record is found under any key', () => {
  expect(parsePage({ key: 12, version: '2.4.1' }).version).toBe('2.4.1');
});

test('the record is found near the end of a full-size page', () => {
  expect(parsePage({ isFullSize: true, version: '2.4.1' }).version).toBe('2.4.1');
});

test('other blocks that name the package or hold another app are passed over', () => {
  const html = [
    createDataBlock(4, [[packageName], '6.0']),
    createRecordBlock({ packageName, version: '2.4.1' }),
    createDataBlock(6, [[packageName], '7.0']),
    createRecordBlock({ packageName: `${packageName}.pro`, version: '9.0' }),
  ].join('');

  expect(parseStoreListing(html, packageName).version).toBe('2.4.1');
});

test.each([
  ['line breaks', 'One<br>Two<br/><br><br>Three', 'One\nTwo\n\nThree'],
  ['tags', '<b>Bold</b> and <font color="red">red</font>', 'Bold and red'],
  ['entities', 'What&#39;s new &amp; &quot;next&quot;', 'What\'s new & "next"'],
  ['escaped markup', 'Fixes the &lt;br&gt; tag', 'Fixes the <br> tag'],
  ['block delimiters', 'a, sideChannel: {}});</script> data:b', 'a, sideChannel: {}}); data:b'],
  ['no text', '<br>', null],
])('release notes with %s become plain text', (_case, releaseNotesHtml, expected) => {
  expect(parsePage({ releaseNotesHtml }).releaseNotes).toBe(expected);
});

test.each([
  ['is empty', ''],
  ['is about another app', createStorePage({ packageName: 'com.example.atlas', version: '1.0' })],
  ['ends inside the record', createRecordBlock({ packageName, version: '1.0' }).slice(0, -60)],
  ['names the package outside a record', createDataBlock(5, [[packageName]])],
])('a page that %s throws', (_case, html) => {
  expect(() => parseStoreListing(html, packageName)).toThrow('holds no record');
});

test('a version that is not text throws', () => {
  expect(() => parsePage({ version: [2, 4] })).toThrow('has type object');
});
