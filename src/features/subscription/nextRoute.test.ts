import { parseNextPath } from './nextRoute';

test.each([
  '/papers/level-1-b',
  '/lessons/loops-for?start=quiz',
  '/solve/loops-for.p1?retry=true&attemptId=3f2a-91',
])('parseNextPath accepts %s', path => {
  expect(parseNextPath(path)).toBe(path);
});

test.each([
  [undefined],
  [''],
  ['https://site.invalid'],
  ['//site.invalid'],
  ['/\\site.invalid'],
  ['/.//site.invalid'],
  ['/videos/../paywall'],
  ['mailto:someone@site.invalid'],
  ['papers/level-1-b'],
  ['/videos\n'],
  ['/paywall?next=%2Fvideos'],
  [['/videos', '/course']],
])('parseNextPath rejects %j', next => {
  expect(parseNextPath(next)).toBeUndefined();
});
