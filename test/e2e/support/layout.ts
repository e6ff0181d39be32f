import { readFileSync } from "node:fs";

// The `maxFontSizeMultiplier` that components give text of these sizes.
const SCALE_CAPS = {
  verdict: 1.2,
  title: 1.4,
  lead: 1.4,
  bar: 1.4,
  tab: 1.4,
  action: 1.4,
  hint: 1.4,
  digits: 1,
};

/** Browsers do not scale text given in px, so this does to each size what a phone would. */
export function scaleText(context, scale) {
  const sizes = [...readFileSync("src/global.css", "utf8").matchAll(/--size-(\w+): (\d+)px/g)].map(
    ([, name, size]) => `--size-${name}: ${size * Math.min(scale, SCALE_CAPS[name] ?? scale)}px`,
  );
  return context.addInitScript(
    (css) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(css);
      document.adoptedStyleSheets.push(sheet);
    },
    `:root { ${sizes.join("; ")} }`,
  );
}

/** Runs in the page. Names each target that is too small, and each text that cannot be read whole. */
export function findLayoutFaults() {
  const SLACK = 1;
  const root = document.querySelector("[role=dialog]") ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.parentElement.closest("[aria-hidden=true]");
  const faults = [];

  function isPlaceholderChopped(field) {
    const { font, paddingLeft, paddingRight, textOverflow } = getComputedStyle(field);
    const ruler = Object.assign(new OffscreenCanvas(1, 1).getContext("2d"), { font });
    const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return textOverflow !== "ellipsis" && ruler.measureText(field.placeholder).width > room;
  }

  const targets = "input, [role=button], [role=link], [role=radio], [role=tab]";
  for (const target of [...root.querySelectorAll(targets)].filter(isShown)) {
    const { offsetWidth: width, offsetHeight: height } = target;
    const name = target.ariaLabel ?? target.textContent;
    if (Math.min(width, height) < 48) faults.push(`"${name}" is only ${width} x ${height}`);
    if (target.value && target.scrollWidth > target.clientWidth + SLACK)
      faults.push(`"${name}" hides some of what was typed`);
    if (target.matches(":placeholder-shown") && isPlaceholderChopped(target))
      faults.push(`"${name}" has its placeholder cut off`);
  }

  function findObstacle(element, line) {
    const canScroll = { x: false, y: false };
    for (let box = element; box !== document.documentElement; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      const { left, right, top, bottom, height } = box.getBoundingClientRect();
      if (overflowY === "auto" && box.scrollHeight > height + SLACK && height < innerHeight / 3)
        return "scrolls in less than a third of the screen";
      canScroll.x ||= overflowX === "auto";
      canScroll.y ||= overflowY === "auto";
      const hasEdge = overflowX !== "visible" || backgroundColor !== "rgba(0, 0, 0, 0)";
      const sticksOut =
        (!canScroll.x && (line.left < left - SLACK || line.right > right + SLACK)) ||
        (!canScroll.y && (line.top < top - SLACK || line.bottom > bottom + SLACK));
      if (hasEdge && sticksOut) return "is cut off, or spills out of its box";
    }
    return undefined;
  }

  function scrollerOf(element) {
    const scrolls = !element || getComputedStyle(element).overflowY === "auto";
    return scrolls ? element : scrollerOf(element.parentElement);
  }

  const overlaps = (one, other) =>
    one.scroller === other.scroller &&
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > SLACK &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > SLACK;

  const lines = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: element, data: words } = texts.currentNode;
    if (!isShown(element)) continue;
    const { fontFamily } = getComputedStyle(element);
    if (words.trim() && ![...document.fonts].some(({ family }) => fontFamily.startsWith(family)))
      faults.push(`"${words}" is not in a bundled font`);
    // Word by word, since the space that ends a line may hang outside its box.
    for (const { 0: word, index } of words.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      for (const { left, right, top, bottom, height } of range.getClientRects()) {
        // A font's box is taller than its ink.
        const ink = { left, right, top: top + height / 6, bottom: bottom - height / 6 };
        const line = { ...ink, words, scroller: scrollerOf(element) };
        const covered = lines.find((other) => overlaps(line, other));
        const obstacle = covered ? `overlaps "${covered.words}"` : findObstacle(element, line);
        if (obstacle) faults.push(`"${words}" ${obstacle}`);
        lines.push(line);
      }
    }
  }
  return lines.length > 0 ? [...new Set(faults)] : ["no text was found"];
}
