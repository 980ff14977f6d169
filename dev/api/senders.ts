import type { CodeSender, PushSender } from '../../server/src/adapters';

const KEPT = 10_000;

/** Keeps each phone's last code in memory, in place of an SMS. */
export function standInCodeSender(log?: (line: string) => void) {
  const codes = new Map<string, string>();
  const sender: CodeSender = {
    async send(phone, code) {
      codes.delete(phone);
      codes.set(phone, code);
      log?.(`Code for ${phone}: ${code}`);
    },
  };
  return { ...sender, codes };
}

/** Keeps the latest pushes in memory, oldest first. */
export function standInPushSender() {
  const pushes: { user_id: string; title: string; body: string }[] = [];
  const sender: PushSender = {
    async send(user_id, title, body) {
      pushes.push({ user_id, title, body });
      pushes.splice(0, pushes.length - KEPT);
    },
  };
  return { ...sender, pushes };
}
