// Functions that run inside the page, so each stands alone.

/** Controls with no role or name, no state where their role has one, or a target under 48 by 48. */
export function controlFaults() {
  const STATES = {
    checkbox: 'aria-checked',
    radio: 'aria-checked',
    switch: 'aria-checked',
    tab: 'aria-selected',
    slider: 'aria-valuenow',
  };
  const isScroller = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);
  return [...document.querySelectorAll('button, input, textarea, [tabindex="0"]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]') && !isScroller(element),
    )
    .filter((element) => element.offsetHeight > 0)
    .flatMap((element) => {
      const name = element.ariaLabel ?? '';
      const { width, height } = element.getBoundingClientRect();
      return [
        !name && 'has no name',
        element.tagName === 'DIV' && !element.role && 'has no role',
        STATES[element.role] && !element.hasAttribute(STATES[element.role]) && 'has no state',
        Math.min(width, height) < 48 && `is ${width} by ${height}`,
        /password|api.?key/i.test(name + element.type) && 'asks for a credential',
      ]
        .filter(Boolean)
        .map((fault) => `“${name || element.innerText}” ${fault}`);
    });
}

/** Doubles the theme's type sizes, as a phone's largest text setting does, within the limits of Copy. */
export function doubleTextSize() {
  const done = new WeakSet();
  function enlarge() {
    const texts = [...document.querySelectorAll('[dir="auto"], span, input, textarea')]
      .filter((element) => !done.has(element))
      .map((element) => [element, getComputedStyle(element)])
      .filter(([, { fontFamily }]) => fontFamily.includes('Anek'))
      .map(([element, { fontSize, lineHeight }]) => [element, parseFloat(fontSize), parseFloat(lineHeight)]);
    for (const [element, size, lineHeight] of texts) {
      done.add(element);
      const scale = { 44: 1.2, 30: 1.5 }[size] ?? 2;
      element.style.setProperty('font-size', `${size * scale}px`);
      if (lineHeight) element.style.setProperty('line-height', `${lineHeight * scale}px`);
    }
  }
  new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
}

/** Text that runs off the screen, out of its box or over other text, and pages with no room left to scroll. */
export function layoutFaults() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollerOf = (element, axis) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`])
      ? element
      : scrollerOf(element.parentElement, axis));
  const texts = [
    ...(document.querySelector('[aria-modal="true"]') ?? document).querySelectorAll('[dir="auto"]'),
  ]
    .filter((element) => isShown(element) && element.innerText?.trim())
    .map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      scroller: scrollerOf(element, 'Y'),
    }));
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2;

  function breaksAWord({ firstChild: node }) {
    const range = document.createRange();
    return [...(node.data ?? '').matchAll(/[\p{L}\d$.,]{2,14}/gu)].some(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 && !/\w{15}/.test(node.data);
    });
  }

  const faults = texts.flatMap(({ element, box, scroller }, index) => {
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).textOverflow !== 'ellipsis';
    const covered = texts
      .slice(0, index)
      .find((other) => other.scroller === scroller && overlap(other.box, box));
    return [
      !scrollerOf(element, 'X') && (box.left < 0 || box.right > innerWidth + 1) && 'runs off the side',
      !scroller && box.bottom > innerHeight + 1 && 'runs off the foot',
      isClipped && 'is cut off',
      breaksAWord(element) && 'breaks inside a word',
      covered && `covers “${covered.element.innerText}”`,
    ]
      .filter(Boolean)
      .map((fault) => `“${element.innerText.slice(0, 40)}” ${fault}`);
  });
  const rooms = texts.filter(({ scroller }) => scroller).map(({ scroller }) => scroller.clientHeight);
  return Math.min(...rooms) < innerHeight * 0.4
    ? [...faults, `only ${Math.min(...rooms)} is left to scroll in`]
    : faults;
}
