import { book, lockedPoem } from '@/__tests__/support/sample-content';
import { countPaidContent, selectFeaturedPoems } from '@/lib/access/paid-content';

function selectNames(names: string[], discourseNames: string[] = []) {
  const poems = names.map((name, order) => {
    const title = discourseNames.includes(name) ? 'گفتار' : 'حکایت';
    return { ...lockedPoem, order, name, title };
  });
  return selectFeaturedPoems(poems).map((poem) => poem.name);
}

test('countPaidContent leaves out the free sections', () => {
  expect(countPaidContent(book)).toEqual({
    sectionCount: 9,
    poemCount: 11,
    coupletCount: 48,
    trackCount: 11,
  });
});

test('selectFeaturedPoems returns the four shortest names in book order', () => {
  expect(selectNames(['aaaa', 'bbbbb', 'c', 'ddd', 'ee'])).toEqual(['aaaa', 'c', 'ddd', 'ee']);
});

test('selectFeaturedPoems prefers a story to a discourse', () => {
  expect(selectNames(['a', 'bb', 'cc', 'dd', 'ee'], ['a'])).toEqual(['bb', 'cc', 'dd', 'ee']);
});

test('selectFeaturedPoems adds discourses when there are few stories', () => {
  expect(selectNames(['a', 'bb'], ['a'])).toEqual(['a', 'bb']);
});
