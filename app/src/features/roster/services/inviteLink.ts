/** The code in an invite link, also when a whole message was pasted with it. */
export function inviteCodeIn(text: string): string | null {
  return /\/join\/([\w-]+)/.exec(text)?.[1] ?? null;
}
