import { LINE_HEIGHT, linesIn } from './paper';

const GUTTER = 16;
const HEADING_GAP = 8;
// Left empty at the foot of a sheet, so that no WebView spills it onto a second page.
const SPARE = 10;

export function containedIn({ width, height }, room) {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

function pairUp(tiles) {
  const sheets = [];
  for (const tile of tiles) {
    const open = sheets.at(-1)?.tiles.length === 1 ? sheets.at(-1) : null;
    const pairing = open?.tiles[0].exhibit.pairings.find((way) => tile.exhibit.pairings.includes(way));
    if (pairing) Object.assign(open, { pairing, tiles: [...open.tiles, tile] });
    else sheets.push({ pairing: null, tiles: [tile] });
  }
  return sheets;
}

function withRoom(tile, pairing, inner) {
  const width = pairing === 'side' ? (inner.width - GUTTER) / 2 : inner.width;
  const height = pairing === 'stack' ? (inner.height - GUTTER) / 2 : inner.height;
  const top = (1 + linesIn(tile.exhibit.caption, width)) * LINE_HEIGHT + HEADING_GAP;
  return { ...tile, room: { top, width, height: height - top - SPARE } };
}

/** The exhibits as sheets of one or two tiles, in order. One sheet is one page. */
export function sheetsOf(exhibits, { inner }) {
  const tiles = exhibits.flatMap((exhibit) => exhibit.tiles.map((tile) => ({ ...tile, exhibit })));
  return pairUp(tiles).map(({ pairing, tiles }) => ({
    pairing,
    tiles: tiles.map((tile) => withRoom(tile, pairing, inner)),
  }));
}

/** Each exhibit's first and last page, by id, when `frontPages` pages come before the sheets. */
export function pageSpans(sheets, frontPages) {
  const spans = new Map();
  sheets.forEach(({ tiles }, index) => {
    const page = frontPages + index + 1;
    tiles.forEach(({ exhibit }) =>
      spans.set(exhibit.id, { first: spans.get(exhibit.id)?.first ?? page, last: page }),
    );
  });
  return spans;
}
