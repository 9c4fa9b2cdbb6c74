const DRAG_THRESHOLD_PX = 8;
// These controls handle a mouse drag themselves.
const EXCLUDED_SELECTOR = 'input, textarea, [data-map]';

/** Returns `element` or its nearest ancestor that scrolls along `axis` ('x' or 'y'), or null. */
function findScrollContainer(element, axis) {
  if (!element) return null;
  const { overflowX, overflowY } = getComputedStyle(element);
  const isScrollable =
    axis === 'x'
      ? overflowX === 'auto' && element.scrollWidth > element.clientWidth
      : overflowY === 'auto' && element.scrollHeight > element.clientHeight;
  return isScrollable ? element : findScrollContainer(element.parentElement, axis);
}

/** A vertical wheel scrolls horizontally where no container scrolls vertically. */
function handleWheel({ target, deltaX, deltaY }) {
  if (Math.abs(deltaY) > Math.abs(deltaX) && !findScrollContainer(target, 'y')) {
    findScrollContainer(target, 'x')?.scrollBy(deltaY, 0);
  }
}

/** Returns a function that scrolls the container of `target` by the drag's total displacement. */
function createDragScroller(target, axis) {
  const container = findScrollContainer(target, axis);
  if (!container) return () => {};
  const offsetProperty = axis === 'x' ? 'scrollLeft' : 'scrollTop';
  const startOffset = container[offsetProperty];
  const startTop = container.getBoundingClientRect().top;
  return (displacement) => {
    // A drag that moves a bottom sheet must not also scroll its content.
    const hasContainerMoved = axis === 'y' && container.getBoundingClientRect().top !== startTop;
    container[offsetProperty] = hasContainerMoved ? startOffset : startOffset - displacement[axis];
  };
}

/** Makes a mouse drag scroll like a touch drag, and suppresses the click that ends it. */
export function enableMouseScrolling() {
  let pressEvent = null;
  // Null until the pointer is DRAG_THRESHOLD_PX away from `pressEvent`.
  let scrollByDrag = null;

  function handlePointerDown(event) {
    const canDrag = event.pointerType === 'mouse' && !event.target.closest(EXCLUDED_SELECTOR);
    pressEvent = canDrag ? event : null;
    scrollByDrag = null;
  }

  function handlePointerMove(event) {
    if (!pressEvent || event.buttons !== 1) return;
    const [x, y] = [event.x - pressEvent.x, event.y - pressEvent.y];
    if (Math.hypot(x, y) >= DRAG_THRESHOLD_PX) {
      scrollByDrag ??= createDragScroller(pressEvent.target, Math.abs(x) > Math.abs(y) ? 'x' : 'y');
    }
    scrollByDrag?.({ x, y });
  }

  function handleClick(event) {
    // `detail` is 0 for a click from the keyboard.
    if (scrollByDrag && event.detail > 0) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('pointermove', handlePointerMove, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
  window.addEventListener('wheel', handleWheel);
}
