import { book, freePoem, getCouplet, lockedPoem } from '@/__tests__/support/sample-content';
import { FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';
import { getVisibleCouplet, isPoemAccessible } from '@/lib/access/access';
import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';

test.each([
  ['allows a free poem in the free version', freePoem, FREE_ENTITLEMENT, true],
  ['denies a paid poem in the free version', lockedPoem, FREE_ENTITLEMENT, false],
  ['allows a paid poem in the full version', lockedPoem, FULL_ENTITLEMENT, true],
])('isPoemAccessible %s', (_case, poem, entitlement, expectedAccess) => {
  expect(isPoemAccessible(book, poem.id, entitlement)).toBe(expectedAccess);
});

test('getVisibleCouplet withholds the second hemistich and the paraphrase of a locked couplet', () => {
  const couplet = getCouplet(lockedPoem, 0);

  expect(getVisibleCouplet(book, couplet, FREE_ENTITLEMENT)).toEqual({
    first: couplet.first,
    second: null,
    paraphrase: null,
  });
});
