import { isJavaVersionAtLeast } from "./javaVersion";

it("compares Java versions as numbers, not as strings", () => {
  expect(isJavaVersionAtLeast("11", "8")).toBe(true);
  expect(isJavaVersionAtLeast("8", "11")).toBe(false);
});
