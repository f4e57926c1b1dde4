import { IDENTITY_TRANSFORM, MAX_SCALE, applyPan, applyZoom } from './zoom-transform';

// At scale 1 the image is 400 by 200.
const LAYOUT = { viewport: { width: 400, height: 800 }, imageAspectRatio: 2 };
const CENTER = { x: 200, y: 400 };

test('keeps the content under the focal point stationary', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 2, { x: 300, y: 400 }, LAYOUT)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('limits the scale to MAX_SCALE', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 100, CENTER, LAYOUT).scale).toBe(MAX_SCALE);
});

test('centres the image when zoomed out fully', () => {
  expect(applyZoom({ scale: 3, x: 400, y: 0 }, 0.1, CENTER, LAYOUT)).toEqual(IDENTITY_TRANSFORM);
});

test('stops a pan at the edge of the image', () => {
  expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 999, y: 999 }, LAYOUT)).toEqual({ scale: 2, x: 200, y: 0 });
});
