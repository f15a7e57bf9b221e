import { render, screen } from "@testing-library/react-native";

import { findLesson } from "../../state/content";
import { Diagram } from "./Diagram";

it("draws an escaped character of a bundled diagram as the character itself", () => {
  render(<Diagram svg={findLesson("conditions").diagrams["if-else-flow"]} description="Flow" />);

  expect(screen.UNSAFE_getAllByProps({ content: "age < 5" })).not.toHaveLength(0);
});
