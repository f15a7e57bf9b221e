export const ROW_HEIGHT = 44;
/** The padding and border on each side of the rows. */
export const POPUP_INSET = 5;
/** Half a row shows that the list scrolls. */
export const MAX_VISIBLE_ROW_COUNT = 4.5;
export const SCREEN_MARGIN = 12;
const LINE_GAP = 4;
const VERTICAL_MARGIN = 8;

type PlacementRequest = {
  /** The rectangle of the word's first character, in the window's coordinates. */
  anchor: { left: number; top: number; bottom: number };
  optionCount: number;
  popupWidth: number;
  windowWidth: number;
  windowHeight: number;
};

export type Placement = { left: number; top: number; height: number };

/** Positions the popup below the line, or above it if it fits better there. It never covers the line. */
export function computePlacement({
  anchor,
  optionCount,
  popupWidth,
  windowWidth,
  windowHeight,
}: PlacementRequest): Placement {
  const fullHeight = Math.min(optionCount, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT + 2 * POPUP_INSET;
  const spaceAbove = anchor.top - LINE_GAP - VERTICAL_MARGIN;
  const spaceBelow = windowHeight - anchor.bottom - LINE_GAP - VERTICAL_MARGIN;
  const isAbove = spaceBelow < fullHeight && spaceAbove > spaceBelow;
  const height = Math.min(fullHeight, isAbove ? spaceAbove : spaceBelow);
  return {
    left: Math.max(SCREEN_MARGIN, Math.min(anchor.left, windowWidth - SCREEN_MARGIN - popupWidth)),
    top: isAbove ? anchor.top - LINE_GAP - height : anchor.bottom + LINE_GAP,
    height,
  };
}
