import { fireEvent, render, screen } from "@testing-library/react-native";
import { Image, Linking, Text } from "react-native";

import { Markdown } from "./Markdown";
import * as parser from "./parseMarkdown";

afterEach(() => jest.restoreAllMocks());

describe("Markdown", () => {
  it("shows HTML as text", () => {
    render(<Markdown source="<script>alert(1)</script>" />);

    expect(screen.getByText("<script>alert(1)</script>")).toBeTruthy();
  });

  it("shows the description of a remote image instead of loading it", () => {
    render(<Markdown source="![A chart](https://example.com/chart.png)" />);

    expect(screen.getByText("A chart")).toBeTruthy();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it("opens an https link", () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    render(<Markdown source="[Docs](https://example.com/docs)" />);

    fireEvent.press(screen.getByRole("link", { name: "Docs" }));

    expect(openUrl).toHaveBeenCalledWith("https://example.com/docs");
  });

  it.each(["tel:123", "demitasse://membership", "/settings"])("does not link to %s", (url) => {
    render(<Markdown source={`[Tap](${url})`} />);

    expect(screen.getByText("Tap")).toBeTruthy();
    expect(screen.queryByRole("link")).toBeNull();
  });

  it("numbers a list from its first number", () => {
    render(<Markdown source={"3. compile\n4. run"} />);

    expect(screen.getByText("4.")).toBeTruthy();
  });

  it("renders table cells", () => {
    render(<Markdown source={"| Type | Bits |\n| - | - |\n| `int` | 32 |"} />);

    expect(screen.getByText("32")).toBeTruthy();
  });

  it("passes a fenced block to renderCodeBlock", () => {
    const renderCodeBlock = jest.fn(() => null);

    render(<Markdown source={"```Java run\nint a;\n```"} renderCodeBlock={renderCodeBlock} />);

    expect(renderCodeBlock).toHaveBeenCalledWith({
      code: "int a;",
      language: "java",
      info: "Java run",
    });
  });

  it("passes an image on its own line to renderImage", () => {
    const renderImage = ({ source, description }) => <Text>{`${source} ${description}`}</Text>;

    render(<Markdown source="![Word counts](diagram:words)" renderImage={renderImage} />);

    expect(screen.getByText("diagram:words Word counts")).toBeTruthy();
  });
});

describe("Markdown while streaming", () => {
  it("hides an unfinished emphasis mark", () => {
    render(<Markdown isStreaming source="The **same obj" />);

    expect(screen.getByText("The same obj")).toBeTruthy();
  });

  it("keeps an unfinished type argument", () => {
    render(<Markdown isStreaming source="Use a List<Str" />);

    expect(screen.getByText("Use a List<Str")).toBeTruthy();
  });

  it("leaves the code of an unclosed fence unchanged", () => {
    const code = "int a = b[0] * c; /** d_e [";
    render(<Markdown isStreaming source={`\`\`\`text\n${code}`} />);

    expect(screen.getByText(code)).toBeTruthy();
  });

  it("renders only the last block of a long answer again", () => {
    const finishedText = "A paragraph.\n\n```java\nint a;\n```\n\n".repeat(50);
    const renderCodeBlock = jest.fn(() => null);
    const createAnswer = (lastBlock) => (
      <Markdown isStreaming source={finishedText + lastBlock} renderCodeBlock={renderCodeBlock} />
    );
    render(createAnswer("The"));
    renderCodeBlock.mockClear();
    const parseMarkdown = jest.spyOn(parser, "parseMarkdown");

    screen.rerender(createAnswer("The last"));
    screen.rerender(createAnswer("The last block"));

    expect(parseMarkdown.mock.calls).toEqual([["The last"], ["The last block"]]);
    expect(renderCodeBlock).not.toHaveBeenCalled();
  });
});
