// Faults come from outside the app, through the browser features behind the preview's stand-ins.

const DICTIONARY_ASSET_URL = /dictionary.*\.db/;

export function failDictionaryCopy(page) {
  return page.route(DICTIONARY_ASSET_URL, (route) => route.abort());
}

export function stallDictionaryCopy(page) {
  return page.route(DICTIONARY_ASSET_URL, () => {});
}

/** Makes every later write of settings or user data fail. */
export function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Injected fault");
    };
  });
}

/** Overwrites the pages of the user database, which the preview keeps in localStorage. */
export function corruptUserDatabase(page) {
  return page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (/^kvvfs-local-\d+$/.test(key)) localStorage.setItem(key, "FF".repeat(8192));
    }
  });
}

/** Makes the next screen that formats a number throw while it renders. */
export function failNextRender(page) {
  return page.evaluate("Number.prototype.toLocaleString = undefined");
}
