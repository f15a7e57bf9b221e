import { observable } from "@legendapp/state";
import { act, renderHook } from "@testing-library/react-native";

import { useRevealedText } from "./useRevealedText";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => false }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderRevealedText(initialText) {
  const text$ = observable(initialText);
  const onRender = jest.fn();
  const { result } = renderHook(() => {
    onRender();
    return useRevealedText(() => text$.get());
  });
  return { result, onRender, appendText: (delta) => act(() => text$.set(text$.peek() + delta)) };
}

describe("useRevealedText", () => {
  it("shows the text that exists on mount at once", () => {
    expect(renderRevealedText("A saved answer").result.current).toBe("A saved answer");
  });

  it("reveals all appended text", () => {
    const { result, appendText } = renderRevealedText("");

    appendText("one two three");
    for (let step = 0; step < 3; step++) act(() => jest.advanceTimersToNextTimer());

    expect(result.current).toBe("one two three");
  });

  it("does not render for a token that arrives between two steps", () => {
    const { onRender, appendText } = renderRevealedText("");
    appendText("one");
    onRender.mockClear();

    appendText(" two");

    expect(onRender).not.toHaveBeenCalled();
  });
});
