import { availableParallelism } from "node:os";

import createLimiter from "p-limit";

import { buildContent } from "./generate/content/buildContent";
import { findJdks } from "./support/jdks";
import { runOnLocalJdk } from "./verify/localJdk";
import { listVerifications } from "./verify/verifications";

async function verifyContent(pathFilters: string[]): Promise<void> {
  const { content, errors } = buildContent(pathFilters);
  for (const error of errors) console.error(`INVALID ${error}\n`);

  const jdks = findJdks();
  const limitConcurrency = createLimiter(Math.ceil(availableParallelism() / 2));
  const verifications = listVerifications(content);
  const outcomes = await Promise.all(
    verifications.map(async ({ name, program, findMismatches }) => {
      const mismatches = findMismatches(await limitConcurrency(runOnLocalJdk, program, jdks));
      if (mismatches.length > 0) console.error(`FAILED ${name}\n${mismatches.join("\n")}\n`);
      return mismatches.length === 0;
    }),
  );

  const passedCount = outcomes.filter(Boolean).length;
  console.log(
    `${passedCount} of ${outcomes.length} programs passed; ${errors.length} invalid files`,
  );
  if (passedCount === 0 || passedCount < outcomes.length || errors.length > 0) process.exitCode = 1;
}

void verifyContent(process.argv.slice(2));
