import { listRoutePatterns } from '../../../scripts/site/routes';

/** The URL of every route, for the records of the project `contents`. */
export function listRouteUrls(contents) {
  const parameters = {
    projectId: contents.project.id,
    calculationId: contents.calculations[1].id,
    noteId: contents.notes[0].id,
    pointId: contents.points[0].id,
  };
  return listRoutePatterns().map((pattern) =>
    pattern.replace(/\[(\w+)\]/g, (_, name) => parameters[name]),
  );
}

/**
 * Opens `url` as the browser's Forward button does, without a page load, and waits for a heading
 * that was not visible before.
 */
export async function navigateInApp(page, url) {
  const previousHeadings = await page.evaluateHandle((targetUrl) => {
    const headings = [...document.querySelectorAll('[role=heading]')];
    const visibleHeadings = headings.filter((heading) => heading.checkVisibility());
    history.pushState(null, '', targetUrl);
    dispatchEvent(new PopStateEvent('popstate'));
    return visibleHeadings;
  }, url);
  await page.waitForFunction(
    (headings) =>
      [...document.querySelectorAll('[role=heading]')].some(
        (heading) => heading.checkVisibility() && !headings.includes(heading),
      ),
    previousHeadings,
  );
}
