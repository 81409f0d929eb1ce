import { createAppPage } from "@traslia/dev/testing/browser";
import { runWithProductionServer } from "@traslia/dev/testing/production-server";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { expect, test } from "./support/fixtures";

test("the compiled server migrates, renders a PDF on a worker thread and serves the app", ({ browser }) =>
  runWithProductionServer(async (productionServer) => {
    const company = await setUpInvoicing(await createTestCompany(productionServer));
    await issueTestInvoice(company);

    const page = await createAppPage(browser, productionServer.url, company.admin);
    const [bundle] = await Promise.all([page.waitForResponse("**/index-*.js"), page.goto("/invoices")]);
    expect(bundle.headers()["content-encoding"]).toBe("br");
    await expect(page.getByText("F-000001")).toBeVisible();
    await page.context().close();
  }));
