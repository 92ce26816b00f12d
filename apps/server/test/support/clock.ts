/** A clock that tests move. One that flows also runs by itself, as screens with countdowns need. */
export function testClock(start: Date, flows: boolean) {
  const realMs = () => (flows ? Date.now() : 0);
  let offsetMs = start.getTime() - realMs();
  return {
    now: () => new Date(realMs() + offsetMs),
    set(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - realMs();
    },
    advance(ms: number) {
      offsetMs += ms;
    },
  };
}
