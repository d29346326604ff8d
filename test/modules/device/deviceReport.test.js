import { formatReport, searchReport } from '../../../src/modules/device/deviceReport';

const SECTIONS = [
  {
    title: 'Batería',
    groups: [
      {
        rows: [
          { label: 'Level', value: '76%' },
          { label: 'Cycles', value: null },
        ],
      },
    ],
  },
  {
    title: 'Cameras',
    groups: [
      { title: 'Camera 1', rows: [{ label: 'Flash', value: 'Yes' }] },
      { title: 'Camera 2', rows: [{ label: 'Flash', value: 'No' }] },
    ],
  },
  { title: 'GPU', groups: [] },
];

test.each([
  ['a label', 'LEVEL', ['76%']],
  ['a value', 'yes', ['Yes']],
  ['a section title without its accent', 'bateria', ['76%', null]],
  ['words from a group title and a label', 'flash 2', ['No']],
  ['nothing for the text "null"', 'null', []],
  ['everything for white space', '  ', ['76%', null, 'Yes', 'No']],
])('searchReport finds %s', (_, query, expectedValues) => {
  const groups = searchReport(SECTIONS, query).flatMap(section => section.groups);
  expect(groups.flatMap(group => group.rows).map(row => row.value)).toEqual(expectedValues);
});

test('searchReport finds a section without rows by its title', () => {
  expect(searchReport(SECTIONS, 'gpu')).toEqual([{ title: 'GPU', groups: [] }]);
});

test('formatReport puts a value of two lines on one', () => {
  const section = {
    title: 'Sensors',
    groups: [{ rows: [{ label: 'Light', value: 'AMS\n1 mA' }] }],
  };
  expect(formatReport('Report', [section], 'n/a')).toContain('Light: AMS · 1 mA');
});

test('formatReport lists every row and marks what is missing', () => {
  expect(formatReport('Report', SECTIONS, 'n/a').split('\n\n')).toEqual([
    'Report',
    '== Batería ==\nLevel: 76%\nCycles: n/a',
    '== Cameras ==\n[Camera 1]\nFlash: Yes',
    '[Camera 2]\nFlash: No',
    '== GPU ==\nn/a',
  ]);
});
