import type { JavaVersion } from "../../src/domain/javaVersion";
import { wrapStatements } from "./sources";

export interface ExceptionCase {
  expectedTitle: string;
  source: string;
  stdin?: string;
  /** Default "21". */
  javaVersion?: JavaVersion;
}

/** The line of every case's statements, and so of its exception. */
export const STATEMENT_LINE = 4;

const IMPORTS = "import java.io.*; import java.util.*;\n";

type Row = [expectedTitle: string, statements: string, options?: Partial<ExceptionCase>];

const ROWS: Row[] = [
  ["name is null", "String name = null; name.length();"],
  ["A value is null", "String name = null; name.length();", { javaVersion: "11" }],
  ["The array is empty", "System.out.println(args[0]);"],
  ["Index 3 is outside the array", "int[] marks = new int[3]; marks[3] = 1;"],
  ["Index 3 is outside the array", "int[] marks = new int[3]; marks[3] = 1;", { javaVersion: "8" }],
  ["A position is outside the string", '"abc".charAt(3);'],
  ["Index 2 is outside the list", "new ArrayList<String>().get(2);"],
  ["Index 2 is outside the list", "new ArrayList<String>().get(2);", { javaVersion: "8" }],
  ["Division by zero", "int average = 1 / args.length;"],
  ["The result cannot be represented", "Math.addExact(Integer.MAX_VALUE, 1);"],
  ['"ten" is not a number', 'Integer.parseInt("ten");'],
  ["The text is not a number", 'Double.parseDouble("");'],
  ["The input is not of the expected type", "new Scanner(System.in).nextInt();", { stdin: "ten" }],
  ["The program ran out of input", "new Scanner(System.in).nextInt();"],
  ["The program ran out of input", "new Scanner(System.in).nextLine();", { javaVersion: "8" }],
  [
    "The program ran out of input",
    "new BufferedReader(new InputStreamReader(System.in)).readLine().trim();",
  ],
  ["The Optional is empty", "Optional.empty().get();"],
  ["There is no next item", "new ArrayList<String>().iterator().next();"],
  ["String cannot be cast to Integer", 'Object value = "1"; Integer number = (Integer) value;'],
  [
    "A collection changed during a loop",
    "List<Integer> all = new ArrayList<>(List.of(1, 2, 3)); for (int n : all) all.add(n);",
  ],
  ["This operation is not supported", "List.of(1).add(2);"],
  ["The calls went too deep", "main(args);"],
  ["The program ran out of memory", "long[] all = new long[1_000_000_000];"],
  ["The array size is negative", "int[] marks = new int[-1];"],
  ["This array cannot hold Integer", "Object[] names = new String[1]; names[0] = 1;"],
  ["%d cannot format Double", 'System.out.printf("%d", 1.5);'],
  ["%s has no value", 'System.out.printf("%s");'],
  ["The format has an unknown placeholder", 'System.out.printf("100%");'],
  ["marks.txt cannot be opened", 'new FileReader("marks.txt");'],
  ["marks.txt cannot be opened", 'java.nio.file.Files.readString(new File("marks.txt").toPath());'],
  ["The stack is empty", "new Stack<String>().pop();"],
  ["'soon' is not a valid date or time", 'java.time.LocalDate.parse("soon");'],
  ["This thread does not hold the lock", "new Object().notify();"],
  [
    "The thread has already started",
    "Thread worker = new Thread(); worker.start(); worker.start();",
  ],
  [
    "Programs cannot reach the internet",
    'throw new java.net.UnknownHostException("example.invalid");',
  ],
  ["A method refused an argument", "new ArrayList<String>(-1);"],
  ["This call came at the wrong time", 'Scanner in = new Scanner("a"); in.close(); in.next();'],
  [
    "Division by zero",
    "try { int n = 1 / args.length; } catch (Exception e) { throw new RuntimeException(e); }",
  ],
  ["Exception was not caught", 'throw new Exception("no funds");'],
];

export const EXCEPTION_CASES: ExceptionCase[] = ROWS.map(
  ([expectedTitle, statements, options]) => ({
    expectedTitle,
    source: wrapStatements(statements, IMPORTS).replace("args) {", "args) throws Exception {"),
    ...options,
  }),
);
