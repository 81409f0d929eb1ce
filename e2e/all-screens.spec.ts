import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { loadDemoCompany } from "@traslia/dev/demo/load-demo-company";
import { dumpCompany } from "@traslia/dev/testing/dump-company";
import { signInTestUser } from "@traslia/dev/testing/test-company";
import { userEndpoints } from "@traslia/shared/contract/users";
import { listAxeViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { listOverflows, listRawTexts } from "./support/screens/page-checks";
import { buildVisitUrl, VISITS_BY_ROLE } from "./support/screens/screen-visits";
import { createScreenWalker } from "./support/screens/screen-walker";

/** The markup depends on the layout, not on the language, so axe runs once per screen and layout. */
const AXE_WIDTH_BY_LOCALE = { "es-ES": 360, "en-GB": 1440 };

/** With a side panel open, axe skips the page below it, which has its own visit. */
const AXE_SELECTOR = "html, [role=dialog]";
const AXE_OPTIONS = { iframes: false, preload: false };

/** An admin copies both values: the name of a token claim, and the reference of a logged error. */
const INTENDED_RAW_TEXT = /^\/settings\/sso .* raw code "xms_edov"|^\/settings\/errors\/:id .* raw id /;

// One worker runs this file, and loads the demo company once. Files start in alphabetical order, and this is the longest.
test.describe.configure({ mode: "default" });

let demoRows;

for (const [role, visits] of Object.entries(VISITS_BY_ROLE)) {
  for (const [locale, axeWidth] of Object.entries(AXE_WIDTH_BY_LOCALE)) {
    test(`every ${role} screen fits, is translated and is accessible in ${locale}`, async ({
      server,
      company,
      openApp,
    }) => {
      test.slow();
      demoRows ??= await dumpCompany(server, await loadDemoCompany(server.dependencies, { dayRange: 2 }));
      const user = DEMO_EMAILS[role] && (await signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS[role])).user;
      const findId = (table, filter = Boolean) => {
        const row = demoRows[table].find((candidate) => filter(candidate, user));
        if (!row) throw new Error(`No demo row in ${table} passes ${filter}`);
        return row.id;
      };
      const { invitation } = await company.admin.call(userEndpoints.invite, {
        body: { role: "dispatcher", name: "Luis Mora", email: "luis@test.example" },
      });
      const reset = await company.admin.call(userEndpoints.issueResetLink, { params: company.admin.user });
      const context = { findId, invitationToken: invitation.token, resetToken: reset.token };

      const widths = [360, 768, 1440];
      const page = await openApp("/privacy", { user, locale, width: widths[0] });
      const problems = [];
      page.on("console", (message) => {
        if (message.type() === "error") problems.push(`${page.url()}: console error ${message.text()}`);
      });
      const walker = await createScreenWalker(page);

      for (const visit of visits) {
        await walker.openUrl(buildVisitUrl(visit, context));
        for (const width of widths) {
          await walker.setWidth(width);
          const screenProblems = [
            ...(await page.evaluate(listOverflows)),
            ...(await page.evaluate(listRawTexts)),
            ...(width === axeWidth ? await listAxeViolations(page, AXE_SELECTOR, AXE_OPTIONS) : []),
          ];
          for (const problem of screenProblems) problems.push(`/${visit[0]} at ${width} px: ${problem}`);
        }
        // The next screen starts at the current width, which saves one resize.
        widths.reverse();
      }
      expect(problems.filter((problem) => !INTENDED_RAW_TEXT.test(problem))).toEqual([]);
    });
  }
}

test("the page checks report overflow, raw text and axe violations", async ({ page }) => {
  await page.setContent(`
    <div style="width: 50px"><p style="width: 90px">invoices.list.title {{count}}</p></div>
    <p>NaN NOT_FOUND ${crypto.randomUUID()}</p><button></button>`);
  expect(await page.evaluate(listOverflows)).toHaveLength(1);
  expect(await page.evaluate(listRawTexts)).toHaveLength(5);
  expect(await listAxeViolations(page, AXE_SELECTOR, AXE_OPTIONS)).toEqual(
    expect.arrayContaining([expect.stringContaining("button-name"), expect.stringContaining("page-has-heading-one")]),
  );
});
