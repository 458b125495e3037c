import ts from 'typescript';

function findLargestObjectLiteral(source) {
  const literals = [];
  function visitNode(node) {
    if (ts.isObjectLiteralExpression(node)) literals.push(node);
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile('chunk.js', source, ts.ScriptTarget.Latest));
  return literals.sort((first, second) => second.properties.length - first.properties.length)[0];
}

/** Serves `catalog` in place of the object literal in the built chunk of the language `code`. */
export async function replaceCatalog(page, code, catalog) {
  let body;
  await page.route(`**/${code}-*.js`, async (route) => {
    if (body === undefined) {
      const source = await (await route.fetch()).text();
      const { pos, end } = findLargestObjectLiteral(source);
      body = source.slice(0, pos) + JSON.stringify(catalog) + source.slice(end);
    }
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

/** The page's text, with that for screen readers, and the visible text that is cut off. */
export function readPageText(page) {
  return page.evaluate(() => {
    function isClipped(element) {
      const { left, right, width } = element.getBoundingClientRect();
      if (width === 0 || element.closest('svg')) return false;
      // Under a list row's title, a clamped text previews what the row opens.
      const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
      const followsRowTitle =
        element.closest('[role=button]') && element.previousElementSibling?.textContent;
      if (isClamped && followsRowTitle) return false;
      const hidesOverflow = getComputedStyle(element).overflowY !== 'visible';
      if (hidesOverflow && element.scrollHeight > element.clientHeight + 2) return true;
      if (element.scrollWidth > element.clientWidth + 1) return true;
      for (let parent = element; parent; parent = parent.parentElement)
        if (/auto|scroll/.test(getComputedStyle(parent).overflowX)) return false;
      return left < -1 || right > innerWidth + 1;
    }
    const [texts, clippedTexts] = [[], []];
    for (const element of document.querySelectorAll('body *:not(script, style, noscript)')) {
      const text = [...element.childNodes]
        .flatMap((node) => (node.nodeType === Node.TEXT_NODE ? node.data : []))
        .join('');
      texts.push(text, element.ariaLabel, element.placeholder);
      if (text.trim() && isClipped(element)) clippedTexts.push(text);
    }
    return { texts: [...new Set(texts)].filter(Boolean), clippedTexts };
  });
}
