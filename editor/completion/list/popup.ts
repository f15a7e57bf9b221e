import { EditorView, type PluginValue, ViewPlugin, type ViewUpdate } from "@codemirror/view";

import { acceptCompletion } from "./commands";
import { createElement, getOptionId, OptionRow } from "./OptionRow";
import { computePlacement, MAX_VISIBLE_ROW_COUNT, type Placement, ROW_HEIGHT } from "./placement";
import { popupTheme } from "./popupTheme";
import { type CompletionList, completionField, getVisibleList } from "./state";

const LISTBOX_ID = "completion-listbox";
const INITIAL_ROW_COUNT = Math.ceil(MAX_VISIBLE_ROW_COUNT);
/** Rows drawn past the first visible one once the list scrolls, so that a fling shows no gap. */
const SCROLLED_ROW_COUNT = 24;

/**
 * Replaces the tooltip of @codemirror/autocomplete, which needs a timer, new elements and a second
 * frame for each list. This one keeps its elements and draws further rows only on scrolling.
 */
class CompletionPopup implements PluginValue {
  private readonly element = createElement("div", "completion-popup");
  private readonly listbox = createElement("div", "completion-listbox");
  private readonly content = createElement("div", "completion-content");
  private readonly rows: OptionRow[] = [];
  private list: CompletionList | null = null;
  private scrollOffset = 0;

  constructor(private readonly view: EditorView) {
    this.listbox.id = LISTBOX_ID;
    this.listbox.setAttribute("role", "listbox");
    this.listbox.setAttribute("aria-label", "Completions");
    // A region that scrolls must be focusable (WCAG 2.1.1), but a tap leaves focus in the code.
    this.listbox.tabIndex = 0;
    this.element.addEventListener("mousedown", (event) => event.preventDefault());
    this.listbox.addEventListener("scroll", () => this.handleListScroll());
    this.listbox.append(this.content);
    this.element.append(this.listbox);
    view.dom.append(this.element);
  }

  update({ state, geometryChanged }: ViewUpdate): void {
    const previousList = this.list;
    this.list = getVisibleList(state);
    if (this.list === previousList && !geometryChanged) return;
    if (!this.list) return this.applyPlacement(null);

    const isNewList = this.list.options !== previousList?.options;
    if (isNewList) this.resetRows(this.list.options.length);
    const { selectedIndex } = this.list;
    this.drawRows(Math.max(INITIAL_ROW_COUNT, selectedIndex + 1));
    if (!isNewList && selectedIndex !== previousList?.selectedIndex) {
      this.rows[selectedIndex]?.element.scrollIntoView({ block: "nearest" });
    }
    this.requestPlacement();
  }

  destroy(): void {
    this.element.remove();
  }

  requestPlacement(): void {
    if (!this.list) return;
    this.view.requestMeasure({
      key: this,
      read: () => this.measurePlacement(),
      write: (placement) => this.applyPlacement(placement),
    });
  }

  private resetRows(optionCount: number): void {
    // Setting scrollTop forces a layout, even if the value is unchanged.
    if (this.scrollOffset > 0) this.listbox.scrollTop = 0;
    this.scrollOffset = 0;
    const surplusRows = this.rows.splice(Math.min(optionCount, INITIAL_ROW_COUNT));
    for (const row of surplusRows) row.element.remove();
    this.content.style.height = `${optionCount * ROW_HEIGHT}px`;
  }

  private drawRows(minRowCount: number): void {
    if (!this.list) return;
    const { options, selectedIndex } = this.list;
    for (const [index, option] of options.entries()) {
      const row = this.rows[index] ?? (index < minRowCount ? this.appendRow(index) : null);
      if (!row) return;
      row.showOption(option, options.length, index === selectedIndex);
    }
  }

  private appendRow(index: number): OptionRow {
    const row = new OptionRow(index, () => acceptCompletion(this.view, index));
    this.rows.push(row);
    this.content.append(row.element);
    return row;
  }

  private handleListScroll(): void {
    this.scrollOffset = this.listbox.scrollTop;
    if (this.scrollOffset > 0) this.drawRows(this.scrollOffset / ROW_HEIGHT + SCROLLED_ROW_COUNT);
  }

  /** The result is relative to the editor, or null if the word has scrolled out of the window. */
  private measurePlacement(): Placement | null {
    const anchor = this.list && this.view.coordsAtPos(this.list.word.from);
    if (!this.list || !anchor || anchor.bottom < 0 || anchor.top > window.innerHeight) return null;
    const placement = computePlacement({
      anchor,
      optionCount: this.list.options.length,
      popupWidth: this.element.offsetWidth,
      windowWidth: window.innerWidth,
      windowHeight: window.innerHeight,
    });
    const origin = this.view.dom.getBoundingClientRect();
    return { ...placement, left: placement.left - origin.left, top: placement.top - origin.top };
  }

  private applyPlacement(placement: Placement | null): void {
    const { style } = this.element;
    style.visibility = placement ? "visible" : "hidden";
    if (!placement) return;
    style.height = `${placement.height}px`;
    style.transform = `translate(${Math.round(placement.left)}px, ${Math.round(placement.top)}px)`;
  }
}

const popupPlugin = ViewPlugin.fromClass(CompletionPopup, {
  eventObservers: {
    scroll() {
      this.requestPlacement();
    },
  },
});

const ariaAttributes = EditorView.contentAttributes.compute([completionField], (state) => {
  const list = getVisibleList(state);
  return {
    "aria-autocomplete": "list",
    ...(list && {
      "aria-haspopup": "listbox",
      "aria-controls": LISTBOX_ID,
      "aria-activedescendant": getOptionId(list.selectedIndex),
    }),
  };
});

export const completionPopup = [popupPlugin, ariaAttributes, popupTheme];
