import type { JavaVersion } from "../../src/domain/javaVersion";
import { wrapMembers, wrapStatements } from "./sources";

export interface CompilerCase {
  expectedTitle: string;
  source: string;
  /** Default "21". */
  javaVersion?: JavaVersion;
  /** The fix that is offered. A case without one expects no fix. */
  expectedFixLabel?: string;
}

const UTIL = "import java.util.*;\n";

type Row = [expectedTitle: string, source: string, expectedFixLabel?: string];

const SYNTAX_ROWS: Row[] = [
  ["A semicolon is missing", wrapStatements("int total = 1"), "Add semicolon"],
  ["A semicolon is missing", wrapStatements('System.out.println("a") // greet'), "Add semicolon"],
  ["A semicolon is missing", wrapStatements("", "import java.util.List\n"), "Add semicolon"],
  ["A semicolon is missing", wrapMembers("int count"), "Add semicolon"],
  ["A semicolon is missing", wrapStatements("int count\n        count = 1;"), "Add semicolon"],
  ["A semicolon is missing", wrapStatements('String face = "😀"'), "Add semicolon"],
  ["Java expected the statement to end here", wrapStatements("int my total = 1;")],
  ["A closing parenthesis is missing", wrapStatements('System.out.println("a";')],
  ["A closing parenthesis is missing", wrapStatements("if (args.length > 0 { }")],
  ["An opening parenthesis is missing", wrapStatements("if args.length > 0) { }")],
  ["A closing square bracket is missing", wrapStatements("int[] marks = new int[3;")],
  ["A name is missing", wrapMembers('System.out.println("a");')],
  ["Java expected something else here", "public class Main\n    int count;\n}\n"],
  ["Java expected something else here", wrapStatements("switch (1) { int x; }")],
  ["Java expected the statement to end here", wrapStatements("whlie (true)\n        { }")],
  ["This code is outside the class", `${wrapStatements("")}}\n`],
  ["This code is outside the class", 'System.out.println("a");\n'],
  ["A value is missing", wrapStatements("int total = 1 + ;")],
  ["public is not allowed inside a method", wrapStatements("public int total = 1;")],
  ["This code belongs inside a method", wrapMembers("for (int i = 0; i < 3; i++) { }")],
  ["Java expected a type here", wrapMembers("void greet(String name, ) { }")],
  ["This is not a complete statement", wrapStatements("int total = 1; total + 1;")],
  ["A closing brace is missing", "public class Main {\n    void greet() {\n}\n"],
  ["A string is not closed", wrapStatements('String name = "Ada;')],
  ["Single quotes hold one character", wrapStatements("String name = 'Ada';")],
  ["The single quotes are empty", wrapStatements("char letter = '';")],
  ["A comment is not closed", wrapStatements("/* note")],
  ["These quotes are curly", wrapStatements("String name = “Ada”;"), "Straighten quotes"],
  ["These quotes are curly", wrapStatements("char letter = ‘a’;"), "Straighten quotes"],
  ["These quotes are curly", wrapStatements("String text = “it’s”;"), "Straighten quotes"],
  ["These quotes are curly", wrapStatements('String name = "Ada”;'), "Straighten quotes"],
  ["This is not a normal space", wrapStatements("int\u00a0total\u00a0= 1;"), "Use normal spaces"],
  ["Did you mean if?", wrapStatements("If (true) { }"), "Change to if"],
  ["Did you mean public?", wrapMembers("Public static void greet() { }"), "Change to public"],
  ["Did you mean public?", wrapStatements("").replace("public", "Public"), "Change to public"],
  ["Did you mean import?", wrapStatements("", "Import java.util.List;\n"), "Change to import"],
  ["These parentheses stand alone", wrapStatements("if (true) { } else (false)\n { }")],
  ["A method cannot go inside a method", wrapStatements("void greet() { }")],
  ["A method cannot go inside a method", wrapStatements("static void greet() { }")],
  ["Java cannot read the character #", wrapStatements("# note")],
  ["This backslash starts no known escape", wrapStatements('String path = "C:\\data";')],
  ["This else has no if", wrapStatements("if (true); { } else { }")],
  ["This catch has no try", wrapStatements("catch (Exception e) { }")],
  ["This try has no catch", wrapStatements("try { }")],
  ["This case is outside a switch", wrapStatements("case 1: break;")],
  ["This method has no return type", wrapMembers("greet() { }")],
  ["A type is used as a value", wrapStatements("int total = 1; Math.abs(int total);")],
  ["This declaration needs braces", wrapStatements("if (true) int total = 1;")],
  ["The array needs a size", wrapStatements("int[] marks = new int[];")],
  ["The array has both a size and values", wrapStatements("int[] marks = new int[2]{1, 2};")],
  ["This number is too large", wrapStatements("long people = 8000000000;")],
  ["A modifier is repeated", wrapMembers("public public int count;")],
];

const SYMBOL_ROWS: Row[] = [
  ["Java does not know the variable total", wrapStatements("System.out.println(total);")],
  ["Java does not know the method greet", wrapStatements("greet();")],
  ["String has no method size", wrapStatements('"a".size();')],
  ["String has no field length", wrapStatements('int n = "a".length;')],
  ["int[] has no method length", wrapStatements("int[] a = {}; int n = a.length();")],
  ["Java does not know the class Student", wrapStatements("Student student;")],
  ["Scanner needs an import", wrapStatements("Scanner in;"), "Add import"],
  ["List needs an import", wrapStatements("List<String> a;"), "Add import"],
  ["Arrays needs an import", wrapStatements("Arrays.sort(args);"), "Add import"],
  ["File needs an import", wrapStatements("File f;", `package app;\n\n${UTIL}`), "Add import"],
  ["Did you mean total?", wrapStatements("int total = 1; Total++;"), "Change to total"],
  ["Did you mean String?", wrapStatements("string name;"), "Change to String"],
  ["Did you mean System?", wrapStatements('system.out.println("a");'), "Change to System"],
  ["Did you mean println?", wrapStatements('System.out.printLn("a");'), "Change to println"],
  ["Did you mean toUpperCase?", wrapStatements('"a".toUppercase();'), "Change to toUpperCase"],
  ["Did you mean Math?", wrapStatements("int n = math.abs(1);"), "Change to Math"],
  ["Did you mean true?", wrapStatements("boolean done = True;"), "Change to true"],
  ["Did you mean greet?", wrapMembers("void greet() { Greet(); }"), "Change to greet"],
  ["Did you mean int?", wrapStatements("Int total = 1;"), "Change to int"],
  ["Did you mean length?", wrapStatements("int n = args.Length;"), "Change to length"],
  [
    "Did you mean toString?",
    wrapStatements("new ArrayList<String>().tostring();", UTIL),
    "Change to toString",
  ],
  [
    "Did you mean getName?",
    wrapStatements("new Pet().getname();", "class Pet { void getName() { } }\n"),
    "Change to getName",
  ],
  ["Did you mean Scanner?", wrapStatements("", "import java.util.scanner;\n"), "Change to Scanner"],
  ["Map needs an import", wrapStatements("Map.Entry<String, String> entry;"), "Add import"],
  ["Java does not know the variable scanner", wrapStatements("scanner.nextInt();", UTIL)],
  ["Java does not know the variable Sytem", wrapStatements('Sytem.out.println("a");')],
  ["Java does not know the variable i", wrapStatements("for (int i = 0; i < 1; i++) { } i++;")],
  ["com.google.gson is not available", wrapStatements("", "import com.google.gson.Gson;\n")],
  ["org.junit is not available", wrapStatements("", "import org.junit.*;\n")],
  ["There is no package java.utils", wrapStatements("", "import java.utils.List;\n")],
  [
    "Greeter belongs in Greeter.java",
    wrapStatements("").replace("Main", "Greeter"),
    "Rename file to Greeter.java",
  ],
  ["Helper belongs in Helper.java", `${wrapStatements("")}public class Helper { }\n`],
  ["total is declared twice", wrapStatements("int total = 1; int total = 2;")],
  ["greet() is declared twice", wrapMembers("void greet() { } void greet() { }")],
  ["There are two classes named Main", `${wrapStatements("")}class Main { }\n`],
  ["Date could mean two things", wrapStatements("Date day;", `${UTIL}import java.sql.*;\n`)],
  [
    "balance is private",
    wrapStatements("new Account().balance++;", "class Account { private int balance; }\n"),
  ],
  ["count needs an object", wrapMembers("int count; static void add() { count++; }")],
  ["greet() needs an object", wrapMembers("void greet() { } static void run() { greet(); }")],
];

const TYPE_ROWS: Row[] = [
  ["String does not fit int", wrapStatements('int total = "1";')],
  ["int does not fit String", wrapStatements("String text = 1;")],
  ["int does not fit boolean", wrapStatements("int total = 1; if (total = 2) { }")],
  ["double may not fit in int", wrapStatements("int total = 1.5;")],
  ["This method returns nothing", wrapMembers("void greet() { return 1; }")],
  ["This return needs a value", wrapMembers("int count() { return; }")],
  ["The types do not match", wrapStatements("Runnable task = name -> { };")],
  ["String does not fit int", wrapMembers('void add(int n) { add("1"); }')],
  ["The arguments do not match add", wrapMembers("void add(int n) { add(); }")],
  ["The arguments do not match Main", wrapMembers("Main(int n) { new Main(); }")],
  ["No version of max takes these arguments", wrapStatements("Math.max(1);")],
  ["- does not work on String and int", wrapStatements('int total = "1" - 1;')],
  ["! does not work on int", wrapStatements("boolean done = !1;")],
  ["String and Integer cannot be compared", wrapStatements('Integer n = 1; boolean b = "1" == n;')],
  ["int has no methods", wrapStatements("int total = 1; total.toString();")],
  ["String is not an array", wrapStatements('String name = "a"; char c = name[0];')],
  ["A for-each loop cannot go over String", wrapStatements('for (char c : "abc") { }')],
  ["int cannot go between < and >", wrapStatements("List<int> marks;", UTIL)],
  ["Only a variable can be assigned", wrapStatements("int total = 1; total + 1 = 2;")],
  ["This call gives no value", wrapStatements("System.out.println(System.out.println());")],
  ["The number of type arguments is wrong", wrapStatements("Map<String> ages;", UTIL)],
  ["Java cannot create a generic array", wrapStatements("Object a = new List<String>[1];", UTIL)],
  ["Java cannot work out the type of total", wrapStatements("var total;")],
  ["These braces need an array type", wrapStatements("int marks = {1, 2};")],
];

const FLOW_ROWS: Row[] = [
  ["total has no value yet", wrapStatements("int total; total++;")],
  ["A return is missing", wrapMembers("int sign(int n) { if (n > 0) return 1; }")],
  ["This line can never run", wrapStatements("return; int total;")],
  ["LIMIT cannot change", wrapStatements("final int LIMIT = 1; LIMIT = 2;")],
  ["limit may be set twice", wrapStatements("final int limit; limit = 1; limit = 2;")],
  ["limit is never set", wrapMembers("final int limit;")],
  ["This break is outside a loop", wrapStatements("break;")],
  ["This continue is outside a loop", wrapStatements("continue;")],
  ["Two cases have the same value", wrapStatements("switch (1) { case 1: case 1: }")],
  ["This case needs a constant", wrapStatements("int n = 1; switch (1) { case n: }")],
  ["This switch misses some values", wrapStatements("int n = switch (1) { case 1 -> 2; };")],
  ["n changes, so it cannot be used here", wrapStatements("int n = 0; Runnable r = () -> n++;")],
  ["InterruptedException must be handled", wrapStatements("Thread.sleep(1);")],
  ["IOException cannot happen here", wrapStatements("try { } catch (java.io.IOException e) { }")],
  [
    "RuntimeException is already caught",
    wrapStatements("try { } catch (Exception e) { } catch (RuntimeException e) { }"),
  ],
];

const CLASS_ROWS: Row[] = [
  ["Task must implement run()", wrapMembers("class Task implements Runnable { }")],
  ["List cannot be created with new", wrapStatements("new List<String>();", UTIL)],
  [
    "This method overrides nothing",
    wrapMembers('@Override public String tostring() { return ""; }'),
  ],
  ["toString() must be public", wrapMembers('String toString() { return ""; }')],
  ["toString() has the wrong return type", wrapMembers("public int toString() { return 1; }")],
  ["getClass() cannot be overridden", wrapMembers("public Class<?> getClass() { return null; }")],
  [
    "run() throws more than it may",
    wrapMembers("class Task implements Runnable { public void run() throws Exception { } }"),
  ],
  ["This method has no body", wrapMembers("void greet();")],
  [
    "An abstract method has no body",
    wrapMembers("abstract class Shape { abstract void draw() { } }"),
  ],
  ["This interface method cannot have a body", wrapMembers("interface Shape { void draw() { } }")],
  ["String cannot be extended", wrapMembers("class Name extends String { }")],
  ["Use implements for an interface", wrapMembers("class Task extends Runnable { }")],
  ["Use extends for a class", wrapMembers("class Task implements Thread { }")],
  ["There is no object here", wrapStatements("System.out.println(this);")],
  [
    "The compiler could not finish",
    wrapStatements(`int total = ${"(".repeat(100_000)}1${")".repeat(100_000)};`),
  ],
  ["private is not allowed here", wrapStatements("", "private class Helper { }\n")],
  ["These modifiers do not go together", wrapMembers("public private int count;")],
];

const VERSION_ROWS: [JavaVersion, ...Row][] = [
  ["8", "This needs Java 11", wrapStatements("var total = 1;"), "Switch to Java 11"],
  ["8", "This needs Java 11", wrapStatements('"a".isBlank();'), "Switch to Java 11"],
  ["21", "There is no main method to start", "public class Main { void main() { } }\n"],
  ["11", "This needs Java 17", wrapMembers("record Point(int x) { }"), "Switch to Java 17"],
  ["21", "This needs Java 25", 'void main() { IO.println("a"); }\n', "Switch to Java 25"],
];

function createCase([expectedTitle, source, expectedFixLabel]: Row): CompilerCase {
  return { expectedTitle, source, expectedFixLabel };
}

export const COMPILER_CASES: CompilerCase[] = [
  ...[...SYNTAX_ROWS, ...SYMBOL_ROWS, ...TYPE_ROWS, ...FLOW_ROWS, ...CLASS_ROWS].map(createCase),
  ...VERSION_ROWS.map(([javaVersion, ...row]) => ({ ...createCase(row), javaVersion })),
];
