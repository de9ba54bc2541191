/** Links in users' content open only with these schemes. */
export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}
