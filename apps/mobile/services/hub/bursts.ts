const firstPauseMs = 50;
const maxPauseMs = 2000;

/**
 * Hands a lone event on at once, and those of a burst in ever larger batches, so that a slow phone
 * redraws its lists a few times and not once for each.
 */
export function inBatches<Event>(handle: (events: Event[]) => void) {
  let waiting: Event[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handOn(pauseMs: number) {
    const events = waiting;
    waiting = [];
    timer = undefined;
    if (events.length === 0) return;
    timer = setTimeout(() => handOn(Math.min(2 * pauseMs, maxPauseMs)), pauseMs);
    handle(events);
  }

  return {
    add(event: Event) {
      waiting.push(event);
      if (!timer) handOn(firstPauseMs);
    },
    /** Drops what waits. */
    stop() {
      clearTimeout(timer);
      waiting = [];
      timer = undefined;
    },
  };
}
