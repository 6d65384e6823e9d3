import { test as baseTest, expect } from "@playwright/test";

/** A Playwright test that also fails when the page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on("pageerror", (error) => messages.push(String(error)));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages, "console warnings and errors").toEqual([]);
  },
});

export { expect };
