const POINTS_A_PIXEL = 0.75;
const COLUMN_GAP = 100;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const SHAPED_IMAGE = /src="(data:[^"]+)"(?= style="aspect-ratio)/g;
const EMPTY_IMAGE = 'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7#';

/** An image whose shape is stated need not be loaded to be laid out. Its stand-in's address leads back to it. */
function withStandIns(html) {
  const sources = new Map();
  const light = html.replace(SHAPED_IMAGE, (_, source) => {
    const standIn = EMPTY_IMAGE + sources.size;
    sources.set(standIn, source);
    return `src="${standIn}"`;
  });
  return { light, sources };
}

async function openFrame(html) {
  const frame = document.createElement('iframe');
  frame.sandbox = 'allow-same-origin';
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position:fixed;top:0;left:0;visibility:hidden;border:0';
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  frame.srcdoc = html;
  document.body.append(frame);
  await loaded;
  return frame;
}

/** A word that wraps, or changes direction, has several boxes; this finds the letters in each. */
function piecesOfWord(range, node, start, word) {
  const boxesOf = (from, length) => {
    range.setStart(node, from);
    range.setEnd(node, from + length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };
  const pieces = boxesOf(start, word.length).map((rect) => ({ rect, text: '' }));
  if (pieces.length <= 1) return pieces.map(({ rect }) => ({ rect, text: word }));
  for (const { segment, index } of new Intl.Segmenter().segment(word)) {
    const [box] = boxesOf(start + index, segment.length);
    const [x, y] = box ? [box.left + box.width / 2, box.top + box.height / 2] : [];
    const piece = pieces.find(
      ({ rect }) => x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom,
    );
    if (piece) piece.text += segment;
  }
  return pieces.filter(({ text }) => text);
}

/** Punctuation by itself follows its paragraph, where a bracket is drawn mirrored. */
const runsRightToLeft = (text, { direction }) =>
  /[\p{L}\p{N}]/u.test(text) ? RIGHT_TO_LEFT.test(text) : direction === 'rtl';

const numbersIn = (color) => color.match(/[\d.]+/g).map(Number);
const channelsOf = (color) =>
  numbersIn(color)
    .slice(0, 3)
    .map((channel) => channel / 255);

function wordsIn(node, style) {
  const range = node.ownerDocument.createRange();
  const font = {
    size: parseFloat(style.fontSize) * POINTS_A_PIXEL,
    isBold: style.fontWeight >= 600,
    family: style.fontFamily,
    color: channelsOf(style.color),
  };
  return [...node.data.matchAll(/\S+/g)]
    .flatMap((match) => piecesOfWord(range, node, match.index, match[0]))
    .map((piece) => ({ ...piece, ...font, kind: 'word', isRightToLeft: runsRightToLeft(piece.text, style) }));
}

/** An element's ground and borders. One that runs over a page break has a box on each page. */
function fillsOf(element, style) {
  const thicknessOf = (side) => parseFloat(style[`border${side}Width`]);
  return [...element.getClientRects()].flatMap(({ left, top, width, height }, index, boxes) => {
    const whole = { left, top, width, height };
    const edges = {
      Top: index === 0 && { height: thicknessOf('Top') },
      Bottom: index === boxes.length - 1 && {
        top: top + height - thicknessOf('Bottom'),
        height: thicknessOf('Bottom'),
      },
      Left: { width: thicknessOf('Left') },
      Right: { left: left + width - thicknessOf('Right'), width: thicknessOf('Right') },
    };
    return [
      [whole, style.backgroundColor],
      ...Object.entries(edges)
        .filter(([side, edge]) => edge && thicknessOf(side))
        .map(([side, edge]) => [{ ...whole, ...edge }, style[`border${side}Color`]]),
    ]
      .filter(([, color]) => numbersIn(color)[3] !== 0)
      .map(([rect, color]) => ({ kind: 'fill', rect, color: channelsOf(color) }));
  });
}

function marksOf(element) {
  const style = element.ownerDocument.defaultView.getComputedStyle(element);
  return [
    ...(element.tagName === 'IMG'
      ? [{ kind: 'image', rect: element.getBoundingClientRect(), source: element.getAttribute('src') }]
      : []),
    ...fillsOf(element, style),
    ...[...element.childNodes].flatMap((child) =>
      child.nodeType === Node.TEXT_NODE ? wordsIn(child, style) : marksOf(child),
    ),
  ];
}

/**
 * Lays HTML out in a hidden frame with no scripts, as CSS columns of the page's size, so one column is one page.
 * Returns its words, fills and images, each with a page and a box in points from that page's inner corner.
 */
export async function layOut(html, { inner }) {
  const { light, sources } = withStandIns(html);
  const frame = await openFrame(light);
  try {
    const { body } = frame.contentDocument;
    const [width, height] = [inner.width / POINTS_A_PIXEL, inner.height / POINTS_A_PIXEL];
    const breaks = [...body.children].filter(
      (child) => frame.contentWindow.getComputedStyle(child).breakBefore === 'page',
    );
    breaks.forEach((child) => (child.style.breakBefore = 'column'));
    body.style.cssText = `width:${width}px;height:${height}px;column-width:${width}px;column-gap:${COLUMN_GAP}px;column-fill:auto`;
    return marksOf(body).map(({ rect, source, ...mark }) => {
      const page = Math.floor((rect.left + COLUMN_GAP / 2) / (width + COLUMN_GAP));
      const box = [rect.left - page * (width + COLUMN_GAP), rect.top, rect.width, rect.height];
      const [left, top, boxWidth, boxHeight] = box.map((pixels) => pixels * POINTS_A_PIXEL);
      return {
        ...mark,
        source: sources.get(source) ?? source,
        page,
        left,
        top,
        width: boxWidth,
        height: boxHeight,
      };
    });
  } finally {
    frame.remove();
  }
}
