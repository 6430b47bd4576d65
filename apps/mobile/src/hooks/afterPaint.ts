/** Runs `task` once the next frame is on screen, so that a tap is answered first. Returns its undoing. */
export function afterPaint(task: () => unknown) {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && task()));
  return () => void (isWanted = false);
}
