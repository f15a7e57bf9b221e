import type { Page } from "@playwright/test";

import { addFile, createProject, setCode } from "./projects";

const MAIN_SOURCE = `import java.util.*;

public class Main {
  public static void main(String[] args) {
    var in = new Scanner(System.in);
    var marks = new ArrayList<Integer>();
    while (in.hasNextInt()) {
      marks.add(in.nextInt());
    }
    System.out.println(Stats.mean(marks));
  }
}
`;

const STATS_SOURCE = `import java.util.List;

class Stats {
  static double mean(List<Integer> marks) {
    double sum = 0;
    for (int mark : marks) sum += mark;
    return sum / marks.size();
  }
}
`;

/** Creates a realistic project of three files and leaves Main.java open. */
export async function createGradeBook(page: Page) {
  await createProject(page, { name: "Grade Book" });
  await setCode(page, MAIN_SOURCE);
  await addFile(page, "Stats.java", STATS_SOURCE);
  await addFile(page, "data/marks.txt", "72\n85\n91\n");
  await page.getByRole("tab", { name: "Main.java" }).click();
}
