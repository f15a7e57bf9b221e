import { listCompletions, listCompletionNames, createProgram } from "./testing/listCompletions";

// Each name belongs to one type only, so offering it shows that the type was inferred.
const STRING = "toUpperCase";
const STUDENT = "getAverage";
const INTEGER = "intValue";

function expectMember(statements, expectedName) {
  expect(listCompletionNames(createProgram(statements))).toContain(expectedName);
}

it.each([
  ["names.‸", "add"],
  ["args[0].‸", STRING],
  ["args.‸", "length"],
  ["String from = null, to = null; to.‸", STRING],
  ["String record = null, value = null; record.‸", STRING],
  ['"text".‸', STRING],
  ['var text = """\n  a\n  """; text.‸', STRING],
  ["int count = 0, marks[] = {1, 2}; marks.‸", "length"],
  ["String[][] grid = new String[2][2]; grid[0][1].‸", STRING],
  ["var grid = new String[2][]; grid[0].‸", "length"],
  ["var in = new Scanner(System.in); in.‸", "nextInt"],
  ["var best = findBest(students); var copy = best; copy.‸", STUDENT],
  ['classes.get("a").get(0).‸', STUDENT],
  ["Object value = null; ((Student) value).‸", STUDENT],
  ['(1 + "a").‸', STRING],
  ["(names.isEmpty() ? null : students.get(0)).‸", STUDENT],
  ['var size = switch (1) { case 1 -> "one"; default -> "many"; }; size.‸', STRING],
  ["try (var reader = new java.io.BufferedReader(null)) { reader.‸ }", "readLine"],
  ["try {} catch (IllegalStateException | NullPointerException error) { error.‸ }", "getMessage"],
  ["new StringBuilder().append(1).reverse().‸", "setLength"],
  ["LocalDate.now().plusDays(1).‸", "getYear"],
  ["Student.class.‸", "getSimpleName"],
  ["record Pair(String left) {} new Pair(null).left().‸", STRING],
])("follows variables and expressions: %s", expectMember);

it.each([
  ["names.get(0).‸", STRING],
  ["names.iterator().next().‸", STRING],
  ["students.get(0).‸", "getName"],
  ["students.get(0).marks.‸", "length"],
  ['new Box<>("a").getValue().‸', STRING],
  ["Box<Box<Student>> box = null; box.value.getValue().‸", STUDENT],
  ["firstOf(students).‸", STUDENT],
  ["List.of(1, 2, 3).get(0).‸", INTEGER],
  ["Arrays.asList(args).get(0).‸", STRING],
  ["Arrays.stream(new int[2]).‸", "average"],
  ["Arrays.stream(args).findFirst().get().‸", STRING],
  ["Collections.max(students).‸", STUDENT],
  ["Collections.<Student>emptyList().get(0).‸", STUDENT],
  ["var copy = new ArrayList<>(students); copy.get(0).‸", STUDENT],
  ["List<? extends Student> some = students; some.get(0).‸", STUDENT],
  ["new TreeMap<String, Student>().firstEntry().getValue().‸", STUDENT],
  ["names.remove(0).‸", STRING],
  ["Optional.of(students).orElseThrow().get(0).‸", STUDENT],
])("follows generics: %s", expectMember);

it.each([
  ["for (String name : names) { name.‸ }", STRING],
  ["for (var student : students) student.‸", STUDENT],
  ["for (var argument : args) { if (argument.‸) {} }", STRING],
  ["for (var entry : classes.entrySet()) { entry.getValue().get(0).‸ }", STUDENT],
  ["for (Map.Entry<String, Integer> entry : counts.entrySet()) { entry.getKey().‸ }", STRING],
  ["for (var planet : Planet.values()) planet.‸", "getMass"],
  ["for (var name : classes.‸) {}", "keySet"],
  ["for (int i = 0; i < names.‸; i++) {}", "size"],
  ["for (var it = names.iterator(); it.‸", "hasNext"],
  ["do { names.clear(); } while (names.‸);", "isEmpty"],
])("follows loops: %s", expectMember);

it.each([
  ["names.forEach(name -> name.‸);", STRING],
  ["names.forEach(name -> { System.out.println(name.‸); });", STRING],
  ["classes.forEach((key, group) -> group.get(0).‸);", STUDENT],
  ["students.sort((left, right) -> right.‸);", STUDENT],
  ["students.sort(Comparator.comparing(student -> student.‸));", STUDENT],
  ["Collections.sort(students, (left, right) -> left.‸);", STUDENT],
  ["Comparator<Student> order = (left, right) -> left.‸", STUDENT],
  ["Function<String, Integer> measure = text -> text.‸", STRING],
  ["new PriorityQueue<Student>((left, right) -> left.‸", STUDENT],
  ["PriorityQueue<int[]> queue = new PriorityQueue<>((left, right) -> left.‸", "length"],
  ["students.stream().filter(s -> s.marks != null).map(s -> s.getName()).filter(n -> n.‸", STRING],
  ["students.stream()\n.map(Student::getName)\n.findFirst().get().‸", STRING],
  ["names.stream().map(Student::new).toList().get(0).‸", STUDENT],
  ["names.stream().map(name -> { return name.length(); }).toList().get(0).‸", INTEGER],
  ["names.stream().mapToInt(String::length).‸", "sum"],
  ["students.stream().collect(Collectors.toList()).get(0).‸", STUDENT],
  ["students.stream().collect(Collectors.toMap(student -> student.‸", STUDENT],
  [
    "students.stream().collect(Collectors.groupingBy(Student::getName)).get(null).get(0).‸",
    STUDENT,
  ],
  ["classes.values().stream().flatMap(List::stream).forEach(student -> student.‸", STUDENT],
  ["classes.entrySet().stream().map(Map.Entry::getKey).forEach(key -> key.‸", STRING],
  ["Comparator.comparing(Student::getName).thenComparing(student -> student.‸", STUDENT],
  ["names.stream().map(String::‸)", STRING],
  ["names.forEach(System.out::‸)", "println"],
])("follows lambdas and method references: %s", expectMember);

it.each([
  ["Object value = null; if (value instanceof Student student && student.‸", STUDENT],
  ["Object value = null; if (value instanceof Student student) { student.‸ }", STUDENT],
  ["Object value = null; if (!(value instanceof Student student)) return; student.‸", STUDENT],
  ["switch (names.get(0)) { case String text when text.‸ }", STRING],
  ["Object value = null; switch (value) { case Student student -> student.‸ }", STUDENT],
  ["Object value = null; if (value instanceof Point(var x, var label)) label.‸", STRING],
])("follows patterns: %s", expectMember);

it.each([
  ["names.‸\n    int count = 0;", "add"],
  ["names.‸\n    System.out.println(1);", "add"],
  ["System.out.println(names.get(0).‸", STRING],
  ["int count = 5\n    names.‸", "add"],
  ["System.out.println(1)\n    names.‸", "add"],
  ["System.out.println(names.size();\n    names.‸", "add"],
  ["if (true) { oops oops oops ( }\n    names.‸", "add"],
  ["if (true) { names.clear(); } else { names.‸", "add"],
  ["if (true) names.clear(); else names.‸", "add"],
  ["int size = true ? names.‸", "size"],
  ["int[] sizes = { names.‸ };", "size"],
  ["char brace = '{'; /* } */ String text = \"}\"; names.‸", "add"],
  ["switch (1) { case 1: names.clear(); break; default: names.‸ }", "add"],
  ["names.\n      // next\n      ‸", "add"],
])("tolerates incomplete code: %s", expectMember);

describe("static members", () => {
  it.each([
    ["Math.‸", "sqrt"],
    ["System.out.‸", "println"],
    ["Student.‸", "studentCount"],
    ["Map.‸", "Entry"],
    ["java.util.Arrays.‸", "sort"],
    ["Planet.‸", "EARTH"],
    ["Planet.VENUS.‸", "ordinal"],
  ])("%s offers %s", expectMember);

  it.each([
    ["Student.‸", STUDENT],
    ["students.get(0).‸", "studentCount"],
    ["names.‸", "copyOf"],
    ["ArrayList.‸", "of"],
  ])("%s does not offer %s", (statements, name) => {
    expect(listCompletionNames(createProgram(statements))).not.toContain(name);
  });
});

describe("inside a class", () => {
  it.each([
    ["class A { String title; void f() { this.‸ } }", "title"],
    ["class A { void f() { title.‸ } String title; }", STRING],
    ["class A { A(String title) { this.title = title.‸ } }", STRING],
    ["class A { void f(String... titles) { titles[0].‸ } }", STRING],
    ["class A { String title; int size = title.‸ }", STRING],
    ["class A { String title; class B { void f() { title.‸ } } }", STRING],
    ["class A { static class Node { Node next; int key; } Node head; { head.next.‸ } }", "key"],
    ["class A extends Exception { public String toString() { return super.‸ } }", "getMessage"],
    ["class A extends ArrayList<String> { void f() { get(0).‸ } }", STRING],
    ["class A { <T extends Comparable<T>> void f(T item) { item.‸ } }", "compareTo"],
    ["class A<T extends Number> { T item; void f() { item.‸ } }", INTEGER],
    ["class A { Object f = new Thread() { public void run() { this.‸ } }; }", "interrupt"],
    ["record A(String title) { A { title.‸ } }", STRING],
    ["interface A { String getTitle(); default void f() { getTitle().‸ } }", STRING],
    ["import static java.lang.System.out; class A { void f() { out.‸ } }", "println"],
    ["class A extends B {} class B extends A { void f() { this.‸ } }", "f"],
  ])("%s offers %s", (source, expectedName) => {
    expect(listCompletionNames(source)).toContain(expectedName);
  });

  it("prefers a local variable to a field of the same name", () => {
    expect(listCompletionNames("class A { int item; void f(String item) { item.‸ } }")).toContain(
      STRING,
    );
  });
});

it.each([
  ['String greet(String name) { return name; }\nvoid main() { greet("a").‸ }', STRING],
  ["void greet(String name) { name.‸ }", STRING],
  ['import java.util.*;\nvar names = List.of("a");\nfor (var name : names) { name.‸ }', STRING],
])("works without a class: %s", (source, expectedName) => {
  expect(listCompletionNames(source, { javaVersion: "25" })).toContain(expectedName);
});

it("follows types declared in other files", () => {
  const otherSources = [
    "package shop; public class Cart { public java.util.List<Item> items; }",
    "package shop; public record Item(String title) {}",
  ];
  const source = "import shop.Cart; class A { void f(Cart cart) { cart.items.get(0).title().‸ } }";
  expect(listCompletionNames(source, { otherSources })).toContain(STRING);
});

it("hides the private members of another class", () => {
  expect(listCompletionNames(createProgram("new Person().‸"))).not.toContain("secret");
});

it.each(["int count = 0; count.‸", "double half = 0.‸", "missing.‸"])(
  "offers nothing for %s",
  (statements) => {
    expect(listCompletions(createProgram(statements))).toEqual([]);
  },
);

it.each([
  ["8", "names.get(0).‸", "isBlank", false],
  ["11", "names.get(0).‸", "isBlank", true],
  ["17", "names.‸", "getFirst", false],
  ["21", "names.‸", "getFirst", true],
  ["21", "IO‸", "IO", false],
  ["25", "IO.‸", "println", true],
])("under Java %s, %s offers %s: %s", (javaVersion, statements, name, isOffered) => {
  expect(listCompletionNames(createProgram(statements), { javaVersion }).includes(name)).toBe(
    isOffered,
  );
});

it("shows signatures with the receiver's type arguments", () => {
  const rows = listCompletions(createProgram("List<Integer> marks = null; marks.ad‸")).map(
    ({ name, suffix, detail }) => `${name}${suffix} ${detail}`,
  );
  expect(rows.slice(0, 3)).toEqual([
    "add(Integer e) boolean",
    "addAll(Collection c) boolean",
    "addFirst(Integer e) void",
  ]);
});

it.each([
  ["System.out.pr‸", "println(${})"],
  ["names.si‸", "size()"],
  ["names.si‸()", undefined],
  ["names.stream().map(String::len‸)", undefined],
])("%s inserts the template %s", (statements, expectedTemplate) => {
  expect(listCompletions(createProgram(statements))[0].template).toBe(expectedTemplate);
});
