import notices from '../../assets/notices.generated.json';
import manifest from '../../package.json';

const getNoticeText = (name) => notices.find((notice) => notice.name === name).paragraphs.join(' ');

it('has a notice for every direct dependency', () => {
  expect(notices.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(manifest.dependencies))
  );
});

it.each([
  [
    '@iconify-icons/fluent-emoji-flat',
    /^Copyright \(c\) Microsoft Corporation MIT License Permission/,
  ],
  ['drizzle-orm', /^Copyright \(c\) Drizzle Team Apache License Version 2\.0/],
])('gives %s, which has no license file, its author and the standard terms', (name, expected) => {
  expect(getNoticeText(name)).toMatch(expected);
});
