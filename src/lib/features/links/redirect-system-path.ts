/** expo-sharing opens the app with this URL for an incoming share. */
const INCOMING_SHARE_URL = /^[\w.+-]+:\/\/expo-sharing\/?$/;
const SEARCH_URL_PREFIX = /^[\w.+-]+:\/{2,3}search\/?(?=\?)/;

/** Maps a URL that opens the app to a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (INCOMING_SHARE_URL.test(path)) return "/shared-text";
  // expo-router decodes the query of a full URL before it splits it, so "%26" would end `q`.
  return path.replace(SEARCH_URL_PREFIX, "/search");
}
