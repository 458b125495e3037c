// These functions are serialised and run in the page. They declare no named inner function,
// because tsx wraps one in a helper that the page lacks.

/**
 * The centre of the enabled control with this accessible label or line of text, once it is
 * stationary and uncovered. Otherwise null.
 */
export async function locateControl(name) {
  const controls = [
    ...document.querySelectorAll(
      '[role=button], [role=tab], [role=checkbox], [role=radio], input, textarea',
    ),
  ];
  for (const control of controls) {
    const names = [control.ariaLabel, ...control.innerText.split('\n')];
    if (!names.includes(name) || control.ariaDisabled === 'true') continue;
    control.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = control.getBoundingClientRect();
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    const centre = { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
    const isStationary = control.getBoundingClientRect().y === y;
    if (isStationary && control.contains(document.elementFromPoint(centre.x, centre.y)))
      return centre;
  }
  return null;
}

/** Answers the next file picker, which both drivers would cancel. */
export function answerFilePicker(name, bytes) {
  addEventListener(
    'click',
    (event) => {
      if (event.target.type !== 'file' || bytes === null) return;
      event.preventDefault();
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name));
      bytes = null;
      event.target.files = transfer.files;
      event.target.dispatchEvent(new Event('change'));
    },
    { capture: true },
  );
}

/** Records the URL of the next download, for which MiniBrowser would open a dialog. */
export function interceptDownload() {
  window.downloadUrl = null;
  HTMLAnchorElement.prototype.click = function () {
    window.downloadUrl = this.href;
  };
}

export async function readDownloadedBytes() {
  if (!window.downloadUrl) return null;
  const response = await fetch(window.downloadUrl);
  return [...new Uint8Array(await response.arrayBuffer())];
}
