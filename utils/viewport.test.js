import * as fc from 'fast-check';

import {
  bandOf,
  openingView,
  panned,
  pointAt,
  reframed,
  showing,
  sizeAt,
  toggledZoom,
  zoomed,
} from './viewport';

const PHONE = { width: 390, height: 600, inset: 20, aspect: 1.3, fit: 'whole' };
const HAIR = 1e-6;

const whole = (min, max) => fc.integer({ min, max });
const frames = fc.record({
  width: whole(280, 480),
  height: whole(200, 900),
  inset: whole(0, 24),
  aspect: whole(2, 600).map((tenths) => tenths / 10),
  fit: fc.constantFrom('whole', 'width'),
});
const points = fc.record({ x: whole(0, 280), y: whole(0, 200) });
const moves = fc.oneof(
  fc.tuple(fc.constant(panned), whole(-3000, 3000), whole(-30_000, 30_000)),
  fc.tuple(
    fc.constant(zoomed),
    whole(1, 50).map((tenths) => tenths / 10),
    points,
    points,
  ),
  fc.tuple(fc.constant(toggledZoom), points),
  fc.tuple(fc.constant(showing), fc.constant({ x: 0.6, y: 0.9, width: 0.3, height: 0.01 })),
);

test('no series of moves loses the content or leaves a gap beside it', () => {
  fc.assert(
    fc.property(frames, fc.array(moves), (frame, series) => {
      const view = series.reduce(
        (last, [rule, ...values]) => rule(frame, last, ...values),
        openingView(frame),
      );
      const size = sizeAt(frame, view.scale);
      for (const [start, side] of [
        [view.x, 'width'],
        [view.y, 'height'],
      ]) {
        const slack = Math.max(frame.inset, (frame[side] - size[side]) / 2) + HAIR;
        expect(Math.max(start, frame[side] - start - size[side])).toBeLessThanOrEqual(slack);
      }
    }),
    { seed: 13, numRuns: 500 },
  );
});

test('a pinch keeps what is under the fingers under them', () => {
  const view = zoomed(PHONE, openingView(PHONE), 2, { x: 195, y: 300 });
  const [from, to] = [
    { x: 100, y: 250 },
    { x: 130, y: 280 },
  ];
  const { x, y } = pointAt(PHONE, view, from);
  expect(pointAt(PHONE, zoomed(PHONE, view, 1.7, from, to), to)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('a page opens whole, and a tall screenshot at its top, from where it can be zoomed out to whole', () => {
  expect(bandOf(PHONE, openingView(PHONE))).toEqual({ top: 0, bottom: 1 });
  const tall = { ...PHONE, aspect: 6 };
  const view = openingView(tall);
  expect([sizeAt(tall, view.scale).width, view.y]).toEqual([expect.closeTo(350), 20]);
  expect(bandOf(tall, zoomed(tall, view, 0.01, { x: 0, y: 0 }))).toEqual({ top: 0, bottom: 1 });
});

test('a second double tap goes back, and a shorter frame keeps the zoom', () => {
  const view = toggledZoom(PHONE, openingView(PHONE), { x: 100, y: 100 });
  expect(toggledZoom(PHONE, view, { x: 10, y: 10 })).toEqual(openingView(PHONE));
  const shorter = { ...PHONE, height: 300 };
  expect(sizeAt(shorter, reframed(PHONE, view, shorter).scale).width).toBeCloseTo(
    sizeAt(PHONE, view.scale).width,
  );
});
