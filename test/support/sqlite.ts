/** The sqlite-wasm module, which environment.mjs loads. */
export const sqlite = globalThis.sqlite;
