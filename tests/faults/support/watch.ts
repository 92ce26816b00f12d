import { applyChatUpdate } from '@errand/client';

/** What a person's socket alone has told them of a channel. Nothing here ever fetches. */
export function watch({ live }, kind: string, id: string) {
  const seen = { latest: undefined, all: [], stop: () => {} };
  seen.stop = live.follow(kind, id, {
    onEvent(data) {
      seen.latest = kind === 'chat' ? applyChatUpdate(seen.latest, data) : data;
      seen.all.push(data);
    },
  });
  if (live.link.status === 'stopped') live.link.start();
  return seen;
}
