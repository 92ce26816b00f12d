import type { ChannelData, ChannelKind, ChannelName, ErrorCode, ServerFrame } from '@errand/contract';
import { Link, type LinkOptions, type LinkStatus } from './link';
import type { Session } from './session';

export interface Follower<Kind extends ChannelKind> {
  /** The last number already known. Without it, a channel starts from its present state. */
  after?: number;
  onEvent(data: ChannelData<Kind>, seq: number): void;
  /** The account may not, or may no longer, read the channel. */
  onClosed?(code: ErrorCode): void;
}

interface Following {
  seq: number | undefined;
  followers: Set<Follower<ChannelKind>>;
}

/** Channels over one socket. After a drop, each resumes from the last number it saw. */
export class Live {
  readonly link: Link;
  private readonly channels = new Map<ChannelName, Following>();
  private readonly statusListeners = new Set<(status: LinkStatus) => void>();

  constructor(options: LinkOptions, session: Session) {
    this.link = new Link(options, session, {
      onFrame: (frame) => this.dispatch(frame),
      onStatus: (status) => {
        for (const [channel, { seq }] of this.channels) this.link.send({ type: 'subscribe', channel, after: seq });
        for (const listener of this.statusListeners) listener(status);
      },
    });
  }

  /** Returns the function that stops following. A second follower of a channel gets only what comes later. */
  follow<Kind extends ChannelKind>(kind: Kind, id: string, follower: Follower<Kind>): () => void {
    const channel: ChannelName = `${kind}:${id}`;
    const following = this.channels.get(channel) ?? { seq: follower.after, followers: new Set() };
    if (!this.channels.has(channel)) this.link.send({ type: 'subscribe', channel, after: following.seq });
    this.channels.set(channel, following);
    following.followers.add(follower);

    return () => {
      following.followers.delete(follower);
      if (following.followers.size > 0 || this.channels.get(channel) !== following) return;
      this.channels.delete(channel);
      this.link.send({ type: 'unsubscribe', channel });
    };
  }

  onStatus(listener: (status: LinkStatus) => void): () => void {
    this.statusListeners.add(listener);
    return () => void this.statusListeners.delete(listener);
  }

  private dispatch(frame: ServerFrame): void {
    if (frame.type !== 'event' && frame.type !== 'closed') return;
    const following = this.channels.get(frame.channel);
    if (!following) return;
    if (frame.type === 'event') {
      following.seq = frame.seq;
      for (const follower of [...following.followers]) follower.onEvent(frame.data, frame.seq);
    } else {
      this.channels.delete(frame.channel);
      for (const follower of [...following.followers]) follower.onClosed?.(frame.code);
    }
  }
}
