import initializeSqlite from "@sqlite.org/sqlite-wasm";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const ReactNativeEnvironment = require(require("jest-expo/jest-preset").testEnvironment);
// sqlite-wasm is an ES module, so it loads outside Jest's CommonJS sandbox.
const sqlitePromise = initializeSqlite();

export default class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const sqlite = await sqlitePromise;
    // sqlite-wasm logs each failed statement before it throws, and tests cause failures on purpose.
    sqlite.config.warn = () => undefined;
    this.global.sqlite = sqlite;
  }
}
