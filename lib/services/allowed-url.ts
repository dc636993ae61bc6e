/** Links come from mail, and any other scheme could start an action in this app or another. */
export function isAllowedUrl(url: string): boolean {
  return /^(?:https?:\/\/|mailto:|tel:)/i.test(url);
}
