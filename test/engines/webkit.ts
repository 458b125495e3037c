import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Builder, Key } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { DriverService } from 'selenium-webdriver/remote';

import { findExecutable } from '../support/findExecutable';

/** A script that a navigation interrupts may never answer, so it times out before `waitUntil` does. */
const DRIVER_TIMEOUTS_MS = { pageLoad: 60_000, script: 20_000 };

/** WebKitGTK has no headless mode. Xvfb prints its display number once it accepts clients. */
async function startDisplay() {
  const server = spawn(
    findExecutable('XVFB_PATH', ['Xvfb']),
    ['-displayfd', '1', '-nolisten', 'tcp', '-noreset', '-screen', '0', '1280x1024x24'],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const [displayNumber] = await once(server.stdout, 'data');
  return { name: `:${Number(displayNumber)}`, stop: () => server.kill() };
}

/** Starts WebKitGTK's MiniBrowser in an ephemeral session, over W3C WebDriver. */
export async function launchWebKit() {
  const driverPath = findExecutable('WEBKIT_DRIVER_PATH', ['WebKitWebDriver']);
  const display = await startDisplay();
  const port = await findFreePort('127.0.0.1');
  const service = new DriverService(driverPath, {
    hostname: '127.0.0.1',
    port,
    args: [`--port=${port}`],
    env: { ...process.env, DISPLAY: display.name, GDK_BACKEND: 'x11', NO_AT_BRIDGE: '1' },
  });
  async function stopProcesses() {
    await service.kill();
    display.stop();
  }

  let driver;
  try {
    driver = await new Builder()
      .usingServer(await service.start())
      .withCapabilities({ browserName: 'MiniBrowser', timeouts: DRIVER_TIMEOUTS_MS })
      .build();
    await driver.manage().window().setRect({ width: 450, height: 900 });
  } catch (error) {
    await stopProcesses();
    throw error;
  }

  const parentHandles = [];
  return {
    openUrl: (url) => driver.get(url),
    reloadPage: () => driver.navigate().refresh(),
    runScript: (script, ...args) => driver.executeScript(script, ...args),
    clickAt: ({ x, y }) => driver.actions().move({ x, y, duration: 0 }).click().perform(),
    typeText: (text) => driver.actions().sendKeys(text.replaceAll('\n', Key.RETURN)).perform(),
    async openTab() {
      parentHandles.push(await driver.getWindowHandle());
      // MiniBrowser leaves a new tab in the background, where it draws no frame.
      await driver.switchTo().newWindow('window');
    },
    async closeTab() {
      await driver.close();
      await driver.switchTo().window(parentHandles.pop());
    },
    takeScreenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
    quitBrowser: () => driver.quit().finally(stopProcesses),
  };
}
