const MAX_LINK_LENGTH = 2_000;

/** A colon before a digit starts a port, as in `example.com:8080`. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;

/**
 * React Native's `URL` does not validate, so a pattern does. The host excludes `@` and `\`,
 * which would make a browser open another host than the one shown.
 */
const LINK_PATTERN =
  /^(https?):\/\/((?:[^\s./\\?#@:%<>]+\.)+[^\s./\\?#@:%<>]{2,})((?::\d{1,5})?(?:[/?#]\S*)?)$/i;

/** A URL after other text, as a music app shares it, without the punctuation that follows it. */
const EMBEDDED_URL_PATTERN =
  /[\s<(“"](https?:\/\/(?:[^\s()]|\([^\s()]*\))+?)[.,!?>)”"]*(?=\s|$)/gi;

/** Returns `text` itself unless it holds exactly one URL after other text. */
function extractUrl(text: string): string {
  const [url, ...otherUrls] = Array.from(
    text.matchAll(EMBEDDED_URL_PATTERN),
    (match) => match[1]
  );
  const startsWithUrl = /^https?:/i.test(text);
  return url && otherUrls.length === 0 && !startsWithUrl ? url : text;
}

/** Returns an `http` or `https` URL, adding `https://` when needed, or `null` for invalid input. */
export function normalizeLinkUrl(text: string): string | null {
  const address = extractUrl(text.trim());
  const candidate = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
  const [, scheme, host, remainder] = LINK_PATTERN.exec(candidate) ?? [];
  return scheme && host && candidate.length <= MAX_LINK_LENGTH
    ? `${scheme.toLowerCase()}://${host.toLowerCase()}${remainder}`
    : null;
}

/** `url` is a result of `normalizeLinkUrl`. */
export function getLinkHost(url: string): string {
  return (LINK_PATTERN.exec(url)?.[2] ?? url).replace(/^www\./, '');
}
