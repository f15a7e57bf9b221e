import { readsStandardInput } from "./standardInput";

it.each(["new Scanner(System.in)", "System . in.read()", "IO.readln()"])("detects %s", (source) => {
  expect(readsStandardInput(source)).toBe(true);
});

it.each(["// System.in", 'print("System.in")', "System.inheritedChannel()"])(
  "ignores %s",
  (source) => {
    expect(readsStandardInput(source)).toBe(false);
  },
);
