import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy on loopback that deals connections out in turn to whichever ports are up, and breaks them on demand. */
export async function startProxy(ports: () => number[]) {
  const links = new Set();
  let turn = 0;
  let isSilent = false;
  const spies = new Set();

  const server = createServer({ noDelay: true }, (near) => {
    const up = ports();
    if (up.length === 0) return void near.destroy();
    const far = connect({ port: up[turn++ % up.length], host: '127.0.0.1', noDelay: true });
    const link = { isSilent, isDoomed: false, cut: () => [near.destroy(), far.destroy()] };
    links.add(link);
    near.on('data', (bytes) => {
      if (!link.isSilent) far.write(bytes);
      for (const spy of spies) spy(bytes.toString(), link);
    });
    far.on('data', (bytes) => {
      if (link.isDoomed) link.cut();
      else if (!link.isSilent) near.write(bytes);
    });
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      socket.on('error', () => {});
      socket.on('close', () => {
        if (link.isSilent) return;
        links.delete(link);
        other.end();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function whenSeen(isWanted) {
    return new Promise((resolve) => {
      spies.add(function spy(sent, link) {
        if (isWanted(sent, link)) resolve(spies.delete(spy));
      });
    });
  }

  function cut(share = 1) {
    for (const link of links) if (Math.random() < share) link.cut();
  }

  return {
    port: server.address().port,
    /** Cuts about this share of the connections. */
    cut,

    /** Like a pulled cable: nothing passes either way, not even a close. Returns the function that ends it. */
    silence() {
      isSilent = true;
      for (const link of links) link.isSilent = true;
      return () => {
        isSilent = false;
        cut();
      };
    },

    /** Silences for good the connections that are open now, and lets new ones through. */
    silenceOpen() {
      for (const link of links) link.isSilent = true;
    },

    /** Resolves just as this text is next passed on to the far side. */
    whenSent: (text: string) => whenSeen((sent) => sent.includes(text)),

    /** Once: a connection that has sent `marker` and then sends `request` is cut in place of the answer. */
    loseAnswerTo(request: string, marker = '') {
      const marked = new Set();
      return whenSeen((sent, link) => {
        if (sent.includes(marker)) marked.add(link);
        link.isDoomed ||= marked.has(link) && sent.includes(request);
        return link.isDoomed;
      });
    },

    async stop() {
      server.close();
      cut();
    },
  };
}
