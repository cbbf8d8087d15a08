import {parseRestoreCode} from '../../app/utils/restoreCode';

const CODE = '3f2b8c1e-7a4d-4e6b-9c05-d1e2f3a4b5c6';

test.each([
  ['capitals', CODE.toUpperCase()],
  ['spaces and a line break', ' 3f2b8c1e 7a4d 4e6b\n9c05 d1e2f3a4b5c6 '],
  ['no hyphens', CODE.replaceAll('-', '')],
  ['the dashes of smart punctuation', CODE.replaceAll('-', '–')],
  ['full-width characters', CODE.replace('3f2b', '３ｆ２ｂ')],
])('a restore code may have %s', (_variant, code) => {
  expect(parseRestoreCode(code)).toBe(CODE);
});

test.each(['', CODE.slice(1), `${CODE}0`, CODE.replace('3', 'g')])(
  '"%s" is not a restore code',
  code => {
    expect(parseRestoreCode(code)).toBeNull();
  },
);
