/** A shorter loop would restart faster than the player reports its position. */
const MIN_LOOP_SECONDS = 0.5;

export type Loop =
  | { status: 'off' }
  | { status: 'started'; startSeconds: number }
  | { status: 'on'; startSeconds: number; endSeconds: number };

/** The loop button's cycle: mark A, mark B, turn off. B may lie before A. */
export function advanceLoop(loop: Loop, positionSeconds: number): Loop {
  switch (loop.status) {
    case 'off':
      return { status: 'started', startSeconds: positionSeconds };
    case 'started':
      return Math.abs(positionSeconds - loop.startSeconds) < MIN_LOOP_SECONDS
        ? { status: 'off' }
        : {
            status: 'on',
            startSeconds: Math.min(loop.startSeconds, positionSeconds),
            endSeconds: Math.max(loop.startSeconds, positionSeconds),
          };
    case 'on':
      return { status: 'off' };
  }
}
