export type Throttle = { schedule(): void; cancel(): void };

/** Runs `action` on the first call, then at most once per `intervalMs`, including a final run. */
export function createThrottle(action: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let isPending = false;

  function schedule(): void {
    isPending = timer !== null;
    if (isPending) return;
    timer = setTimeout(() => {
      timer = null;
      if (isPending) schedule();
    }, intervalMs);
    action();
  }

  return { schedule, cancel: () => clearTimeout(timer ?? undefined) };
}
