// These functions run in the page.

/** Emulates a system font scale of 200%. Icons and the labels of the bottom tab bar do not scale on a phone. */
export function doubleTextSize() {
    const elements = [
        ...document.querySelectorAll('main :is([dir=auto], [dir=auto] *, input):not([data-is-scaled], a[role=tab] *)'),
    ];
    const sizes = elements.map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes.filter(({ fontFamily }) => fontFamily !== 'ionicons')) {
        element.dataset.isScaled = 'true';
        element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
        element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
}

/** Lists small touch targets, and text that leaves the viewport, overflows its box or overlaps other text. */
export function listLayoutDefects() {
    const listElements = (selector) =>
        [...document.querySelectorAll(`main :is(${selector}):not([aria-hidden=true] *)`)].filter(
            (element) => element.offsetWidth > 0,
        );
    const defects = listElements('[role=button], [role=tab], [role=radio], input:not([role=switch])')
        .filter((element) => element.offsetWidth < 44 || element.offsetHeight < 44)
        .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`);

    const findScroller = (element) =>
        element && getComputedStyle(element).overflowY !== 'auto' ? findScroller(element.parentElement) : element;
    const texts = listElements('[dir=auto]:not(input, a[role=tab] *)').map((element) => ({
        element,
        box: element.getBoundingClientRect(),
        scroller: findScroller(element),
    }));
    texts.forEach(({ element, box, scroller }, index) => {
        if (box.left < 0 || box.right > innerWidth || element.scrollWidth > element.clientWidth + 1) {
            defects.push(`clipped: ${element.textContent}`);
        }
        // Text that has scrolled out of view does not overlap the header above its scroller.
        for (const other of texts.slice(index + 1).filter((text) => text.scroller === scroller)) {
            const overlapWidth = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
            const overlapHeight = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
            if (overlapWidth > 1 && overlapHeight > 1) {
                defects.push(`overlap: ${element.textContent} / ${other.element.textContent}`);
            }
        }
    });
    return defects;
}
