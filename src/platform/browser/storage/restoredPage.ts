let isRestored = false;

/**
 * WebKit releases the tab lock when the page enters the back/forward cache, and restores the page
 * with a copy of the database that would overwrite what another tab has saved since.
 */
export function reloadWhenRestored(): void {
  addEventListener('pageshow', ({ persisted }) => {
    if (!persisted) return;
    isRestored = true;
    location.reload();
  });
}

/** Timers run until the reload starts, and the user can cancel it at the unload prompt. */
export function assertPageNotRestored(): void {
  if (isRestored) throw new Error('The page left the back/forward cache without the tab lock');
}
