import { listCoupletIndexes, searchHemistichs } from '@/__tests__/support/search';

const HEMISTICH = 'کبوتران بر بام نشستند';

function findIndexes(hemistichs: string[], query: string) {
  return listCoupletIndexes(searchHemistichs(hemistichs, query)?.anyOrderCouplets);
}

test.each([
  ['in another order', 'بام کبوتران'],
  ['apart', 'کبوتران نشستند'],
  ['in both hemistichs', 'سرخ بام'],
  ['with suffixes', 'نشست کبوتر'],
  ['of which one is short and whole', 'نشستند بر'],
])('searchBook finds a couplet that has the query words %s', (_, query) => {
  expect(findIndexes([HEMISTICH], query)).toEqual([0]);
});

test.each([
  ['a word is absent', 'بام کبوتران زاغ'],
  ['a short word only starts a word', 'سرخ با'],
  ['a word only ends a word', 'سرخ تران'],
  ['a repeated word occurs once', 'بام بام'],
  ['the couplet has the phrase', 'بر بام'],
])('searchBook has no any-order match when %s', (_, query) => {
  expect(findIndexes([HEMISTICH], query)).toEqual([]);
});

test('searchBook finds a word in any order under another spelling', () => {
  expect(findIndexes(['به باغ می\u200cرود'], 'میرود بباغ')).toEqual([0]);
});

test('searchBook does not combine the words of two couplets', () => {
  expect(findIndexes(['کبوتر پرید', 'زاغ نشست'], 'زاغ کبوتر')).toEqual([]);
});

test('searchBook counts exact and any-order matches once each', () => {
  expect(searchHemistichs(['بام بر سر', HEMISTICH], 'بر بام')).toMatchObject({
    exactCouplets: [{ index: 1 }],
    anyOrderCouplets: [{ index: 0 }],
    totalCount: 2,
  });
});
