const usedTokens = new Set<string>();

export function markLinkAsUsed(token: string): void {
  usedTokens.add(token);
}

/** The navigator that mounts after a sign-in reads the opening URL again, and must not reopen a used link. */
export function isUnusedLink(url: string): boolean {
  return ![...usedTokens].some((token) => url.includes(token));
}
