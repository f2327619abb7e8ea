// Finds text that is cut off or overlaps, and controls too small for a thumb.
// It runs inside the page, so it must refer to nothing outside itself.

export function layoutFaults(phone: Element): string[] {
  const MIN_TARGET_PT = 48;
  const faults: string[] = [];
  const inView = (selector: string) =>
    [...phone.querySelectorAll<HTMLElement>(selector)].filter(element =>
      element.checkVisibility(),
    );

  for (const control of inView('button, [role=switch]')) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_PT) {
      faults.push(`Too small: ${control.ariaLabel}`);
    }
  }

  const texts = inView('div[dir]');
  for (const text of texts) {
    const words = text.textContent ?? '';
    const frame = (text.closest('button') ?? phone).getBoundingClientRect();
    const box = text.getBoundingClientRect();
    const isOutside = box.left < frame.left || box.right > frame.right;
    if (isOutside || text.scrollWidth > text.clientWidth) {
      faults.push(`Cut off: ${words}`);
    }
    for (const word of words.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(text.firstChild!, word.index);
      range.setEnd(text.firstChild!, word.index + word[0].length);
      if (range.getClientRects().length > 1) faults.push(`Broken: ${word[0]}`);
    }
  }

  const scrollerOf = (element: Element | null): Element | null =>
    element && getComputedStyle(element).overflowY !== 'auto'
      ? scrollerOf(element.parentElement)
      : element;
  // A line's box is taller than its letters, by this much of the font size.
  const LEADING_EMS = 0.12;
  const marks = [...texts, ...inView('svg')].map(element => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const spare = parseFloat(getComputedStyle(element).fontSize) * LEADING_EMS;
    return {
      name: element.textContent || 'a picture',
      scroller: scrollerOf(element),
      left,
      right,
      top: top + spare,
      bottom: bottom - spare,
    };
  });
  marks.forEach((a, index) => {
    for (const b of marks.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.scroller === b.scroller && across > 0 && down > 0) {
        faults.push(`Overlap: ${a.name} and ${b.name}`);
      }
    }
  });
  return faults;
}
