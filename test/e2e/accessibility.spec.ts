import axe from "axe-core";
import { expect, test } from "./support/fixtures";
import { findLayoutFaults } from "./support/layout";
import { findFaults, TOURS } from "./support/tours";

async function inspect(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id} in ${html}: ${failureSummary}`),
    ),
    ...(await page.evaluate(findLayoutFaults)),
  ];
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in the ${colorScheme} theme, axe finds nothing and no target is under 48 pt`, () => {
    test.use({ colorScheme });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ app, network, context }) => {
        await context.addInitScript(axe.source);
        expect(await findFaults(tour, { app, network }, inspect)).toEqual([]);
      });
    }
  });
}
