import puppeteer from 'puppeteer-core';

import { findExecutable } from '../support/findExecutable';

/** Starts Firefox with a new profile, over WebDriver BiDi. Debian has no geckodriver. */
export async function launchFirefox() {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: findExecutable('FIREFOX_PATH', ['firefox-esr', 'firefox']),
    defaultViewport: { width: 450, height: 844 },
    timeout: 120_000,
    // No host name resolves, so only the site's loopback address is reachable.
    extraPrefsFirefox: { 'network.dns.disabled': true },
  });
  const pages = [await browser.newPage()];
  const getPage = () => pages.at(-1);
  return {
    openUrl: (url) => getPage().goto(url),
    reloadPage: () => getPage().reload(),
    runScript: (script, ...args) => getPage().evaluate(script, ...args),
    clickAt: ({ x, y }) => getPage().mouse.click(x, y),
    typeText: (text) => getPage().keyboard.type(text),
    async openTab() {
      pages.push(await browser.newPage());
    },
    async closeTab() {
      await pages.pop().close();
      await getPage().bringToFront();
    },
    takeScreenshot: () => getPage().screenshot(),
    quitBrowser: () => browser.close(),
  };
}
