import fc from "fast-check";

import { computePlacement } from "./placement";

const REQUEST = { optionCount: 20, popupWidth: 300, windowWidth: 390, windowHeight: 500 };

function createAnchor(left, top) {
  return { left, top, bottom: top + 20 };
}

it("opens below the line when the list fits there", () => {
  expect(computePlacement({ ...REQUEST, anchor: createAnchor(40, 250) }).top).toBe(274);
});

it("opens above a line near the keyboard", () => {
  const { top, height } = computePlacement({ ...REQUEST, anchor: createAnchor(40, 450) });
  expect(top + height).toBe(446);
});

const requestArbitrary = fc
  .tuple(
    fc.integer({ min: -100, max: 500 }),
    fc.integer({ min: 100, max: 800 }),
    fc.double({ min: 0, max: 1, noNaN: true }),
  )
  .map(([anchorLeft, windowHeight, ratio]) => ({
    ...REQUEST,
    windowHeight,
    anchor: createAnchor(anchorLeft, Math.round(ratio * (windowHeight - 20))),
  }));

it("stays inside the window", () => {
  const property = fc.property(requestArbitrary, (request) => {
    const { left, top, height } = computePlacement(request);
    expect(left >= 0 && left + request.popupWidth <= request.windowWidth).toBe(true);
    expect(top >= 0 && top + height <= request.windowHeight).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

it("does not overlap the anchor line", () => {
  const property = fc.property(requestArbitrary, (request) => {
    const { top, height } = computePlacement(request);
    expect(top >= request.anchor.bottom || top + height <= request.anchor.top).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
