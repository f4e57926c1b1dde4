// When it loads, @exodus/bytes takes Node's Buffer as proof of a full TextDecoder. A phone has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () =>
  jest
    .requireActual('./run-without-buffer')
    .runWithoutBuffer(() => jest.requireActual('@exodus/bytes/encoding-lite.js')),
);
