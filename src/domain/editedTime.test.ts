import { formatEditedTime } from "./editedTime";

const now = new Date(2027, 0, 14, 12, 0);

it.each([
  [new Date(2027, 0, 14, 12, 5), "Just now"],
  [new Date(2027, 0, 14, 11, 58), "2 min ago"],
  [new Date(2027, 0, 14, 9, 0), "3 h ago"],
  [new Date(2027, 0, 13, 23, 0), "Yesterday"],
  [new Date(2027, 0, 11, 8, 0), "Monday"],
  [new Date(2027, 0, 3, 8, 0), "3 Jan"],
  [new Date(2026, 10, 3, 8, 0), "3 Nov 2026"],
])("formats %s as %s", (time, expectedLabel) => {
  expect(formatEditedTime(time.toISOString(), now)).toBe(expectedLabel);
});
