import { expect, test } from '@jest/globals';
import {
  createExcerpt,
  parseSearchTerms,
} from '../../src/domain/search/matchText';

test.each([
  ['Aoba Clinic', 'CLIN', { before: 'Aoba ', match: 'Clin', after: 'ic' }],
  [
    'ｶﾞﾆﾚｽﾄとｺﾞﾅｰﾙ注射',
    'ごなーる',
    { before: 'ｶﾞﾆﾚｽﾄと', match: 'ｺﾞﾅｰﾙ', after: '注射' },
  ],
  [
    '😊 9㎜\nE2 1,480',
    '1480',
    { before: '😊 9㎜ E2 ', match: '1,480', after: '' },
  ],
])(
  '%j is split around %j in its original spelling',
  (text, searchText, expected) => {
    expect(createExcerpt(text, parseSearchTerms(searchText))).toEqual(expected);
  },
);

test('a long text is shortened on both sides, between characters', () => {
  const padding = '😊'.repeat(500);
  expect(createExcerpt(`${padding}scan${padding}`, ['scan'])).toEqual({
    before: `…${'😊'.repeat(30)}`,
    match: 'scan',
    after: `${'😊'.repeat(40)}…`,
  });
});

test('a text without a match has no excerpt', () => {
  expect(createExcerpt('Aoba Clinic', ['scan'])).toBeNull();
});
