import { createScrollController } from '@/lib/scrolling/scroll-controller';

const TARGET = { index: 10, topMargin: 0 };

function startScroll(isAnimated = false) {
  const list = { offset: 0, targetOffset: 2000, scrollToOffset: jest.fn() };
  const controller = createScrollController({
    getOffset: () => list.offset,
    listInitialOffsets: () => [1800],
    getTargetOffset: () => list.targetOffset,
    scrollToOffset: list.scrollToOffset,
  });
  controller.scrollToTarget(TARGET, isAnimated);

  function emitScroll(offset: number) {
    list.offset = offset;
    return controller.attributeScroll();
  }

  return { list, controller, emitScroll };
}

test("scroll events up to the arrival at the target are the app's", () => {
  const { emitScroll } = startScroll(true);

  expect([500, 1500, 2000].map(emitScroll)).toEqual(['app', 'app', 'app']);
});

test("a scroll away from a reached target is the user's", () => {
  const { emitScroll } = startScroll();
  emitScroll(1999.5);

  expect(emitScroll(2003)).toBe('user');
});

test("a scroll after releaseTarget is the user's", () => {
  const { controller, emitScroll } = startScroll(true);

  controller.releaseTarget();

  expect(emitScroll(700)).toBe('user');
});

test("a scroll event after the target has moved is the app's", () => {
  const { list, emitScroll } = startScroll();
  emitScroll(2000);
  list.targetOffset = 2600;

  expect(emitScroll(2300)).toBe('app');
});

test('correctOffset follows a target that has moved, without an animation', () => {
  const { list, controller, emitScroll } = startScroll(true);
  emitScroll(2000);
  list.targetOffset = 2600;

  controller.correctOffset();

  expect(list.scrollToOffset).toHaveBeenLastCalledWith(2600, false);
});

test('correctOffset does not restart a running animation', () => {
  const { list, controller, emitScroll } = startScroll(true);
  emitScroll(500);

  controller.correctOffset();

  expect(list.scrollToOffset).toHaveBeenCalledTimes(1);
});

test('correctOffset does nothing after the user has scrolled', () => {
  const { list, controller, emitScroll } = startScroll();
  emitScroll(2000);
  emitScroll(2400);

  controller.correctOffset();

  expect(list.scrollToOffset).toHaveBeenCalledTimes(1);
});

test('correctOffset completes a cancelled animation with a jump', () => {
  const { list, controller, emitScroll } = startScroll(true);
  emitScroll(500);
  controller.cancelAnimation();

  controller.correctOffset();

  expect(list.scrollToOffset).toHaveBeenLastCalledWith(2000, false);
});

test("an animation that passes a new target is still the app's", () => {
  const { list, controller, emitScroll } = startScroll(true);
  emitScroll(500);
  list.targetOffset = 500;

  controller.scrollToTarget(TARGET, true);

  expect(emitScroll(560)).toBe('app');
});

test("the list's late scroll to an initial offset is the app's", () => {
  const { emitScroll } = startScroll();
  emitScroll(2000);

  expect(emitScroll(1800)).toBe('app');
});
