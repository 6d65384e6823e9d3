declare module "*.wasm" {
  const assetId: number;
  export default assetId;
}

declare module "*/jswasm/sqlite3.js";
