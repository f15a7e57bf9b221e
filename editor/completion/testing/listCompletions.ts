import index from "../../../src/domain/java/generated/standardLibrary.json";
import { rankCandidates } from "../candidate";
import { findCandidates } from "../findCandidates";
import { Library } from "../model/Library";
import { outlineSourceFile } from "../model/SourceFile";

/** Returns the ranked candidates at the "‸" of `source`. */
export function listCompletions(source, { javaVersion = "21", otherSources = [] } = {}) {
  const [, textBefore, prefix, textAfter] = /^([^]*?)(\w*)‸\w*([^]*)$/.exec(source);
  const library = new Library(index, javaVersion);
  const otherFiles = otherSources.map(outlineSourceFile);
  return rankCandidates(
    findCandidates({ textBefore, prefix, textAfter, otherFiles, library }),
    prefix,
  );
}

export function listCompletionNames(source, options) {
  return listCompletions(source, options).map((candidate) => candidate.name);
}

/** Puts `statements` into the main method of a file with a few typical classes. */
export function createProgram(statements) {
  return `import java.util.*;

public class Main {
  static final int LIMIT = 10;
  static Map<String, List<Student>> classes = new HashMap<>();
  private int counter;

  public static void main(String[] args) throws Exception {
    List<String> names = new ArrayList<>();
    List<Student> students = new ArrayList<>();
    ${statements}
  }

  static Student findBest(List<Student> students) { return students.get(0); }
  static <T> T firstOf(List<T> items) { return items.get(0); }
}

class Person {
  protected String name;
  private int secret;
  String getName() { return name; }
}

class Student extends Person implements Comparable<Student> {
  static int studentCount;
  int[] marks;
  Student(String name) {}
  double getAverage() { return 0; }
  public int compareTo(Student other) { return 0; }
}

class Box<T> {
  T value;
  Box(T value) {}
  T getValue() { return value; }
}

record Point(int x, String label) {}

enum Planet {
  MERCURY(3.3), VENUS(4.8) { double getMass() { return 1; } }, EARTH(5.9);
  Planet(double mass) {}
  double getMass() { return 0; }
}
`;
}
