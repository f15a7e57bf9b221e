import lessons from "../../../assets/content/lessons.json";
import { ERROR_QUESTION, EXPLAIN_QUESTION } from "./questionTexts";
import { createLessonMatcher } from "./relatedLesson";

const matchLesson = createLessonMatcher(lessons);

describe("createLessonMatcher", () => {
  it("matches the topic of the question", () => {
    const answer =
      "Two threads update shared data at once, so the result depends on timing. Use synchronized.";

    expect(matchLesson("What is a race condition?", answer)).toBe("synchronization");
  });

  it.each([EXPLAIN_QUESTION, ERROR_QUESTION])("matches only the answer to %s", (question) => {
    const answer =
      "The method computes a factorial by recursion. The base case returns 1; otherwise it calls itself.";

    expect(matchLesson(question, answer)).toBe("recursion");
  });

  it("matches an answer in another language by its Java names", () => {
    const answer =
      "HashMap 按 hashCode 存放键。需要顺序请用 LinkedHashMap 或 TreeMap：Map<String, Integer> map = new TreeMap<>();";

    expect(matchLesson("为什么 HashMap 没有顺序?", answer)).toBe("maps");
  });

  it("returns null for a topic that no lesson covers", () => {
    const answer =
      "Add the spring-boot-starter-parent to pom.xml, then annotate the class with SpringBootApplication.";

    expect(matchLesson("How do I configure Spring Boot with Maven?", answer)).toBeNull();
  });

  it("returns null for a greeting", () => {
    expect(matchLesson("Hello", "Hello. What would you like to learn?")).toBeNull();
  });
});
