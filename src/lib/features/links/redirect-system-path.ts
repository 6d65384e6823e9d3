/** expo-sharing opens the app with the URL `<scheme>://expo-sharing` for an incoming share. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^[\w.+-]+:\/\/expo-sharing\b/.test(path) ? "/shared-text" : path;
}
