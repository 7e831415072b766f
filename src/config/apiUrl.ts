/** Returns `url` without a trailing slash. Throws unless it is an HTTPS address. */
export function parseReleaseApiUrl(url: string | undefined): string {
  if (!url || !/^https:\/\/[^\s/]/.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address; received "${url ?? ''}"`);
  }
  return url.replace(/\/+$/, '');
}
