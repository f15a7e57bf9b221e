import type { RankedCandidate } from "../candidate";

export function createElement(tagName: string, className: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { className });
}

export function getOptionId(index: number): string {
  return `completion-option-${index}`;
}

/** Splits the label at the ends of `ranges`, which makes every second part a match. */
function createLabelNodes({ name, suffix = "", ranges }: RankedCandidate): (Node | string)[] {
  const label = name + suffix;
  return [0, ...ranges].flatMap((from, index) => {
    const text = label.slice(from, ranges[index]);
    if (text === "") return [];
    return index % 2 === 0
      ? text
      : Object.assign(createElement("span", "completion-match"), { textContent: text });
  });
}

/** The row at one index of the popup. It is kept from one list to the next. */
export class OptionRow {
  readonly element = createElement("div", "completion-option");
  private readonly label = createElement("span", "completion-label");
  private readonly detail = createElement("span", "completion-detail");
  private option: RankedCandidate | undefined;

  constructor(index: number, onPress: () => void) {
    this.element.id = getOptionId(index);
    this.element.setAttribute("role", "option");
    this.element.setAttribute("aria-posinset", String(index + 1));
    this.element.addEventListener("click", onPress);
    this.element.append(this.label, this.detail);
  }

  showOption(option: RankedCandidate, optionCount: number, isSelected: boolean): void {
    this.element.setAttribute("aria-selected", String(isSelected));
    if (option === this.option) return;
    this.option = option;
    this.element.setAttribute("aria-setsize", String(optionCount));
    this.element.dataset.kind = option.kind;
    this.label.replaceChildren(...createLabelNodes(option));
    this.detail.textContent = option.detail ?? "";
  }
}
