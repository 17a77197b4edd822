import { chromium } from '@playwright/test';
import { mkdtempSync } from 'node:fs';
import { chromiumOptions, PERMISSIONS } from '../lib/chromium';
import { serveFolder } from '../lib/serve';
(async () => {
  const { url, close } = await serveFolder('/tmp/cold/demo');
  for (const [extra, q] of [
    [[], ''],
    [['--disable-gpu'], ''],
    [[], '/?devices=real'],
    [['--disable-gpu'], '/?devices=real'],
  ]) {
    const o = chromiumOptions();
    o.args.push(...extra);
    const b = await chromium.launchPersistentContext(mkdtempSync('/tmp/zz'), {
      ...o,
      viewport: { width: 390, height: 844 },
      permissions: PERMISSIONS,
    });
    const page = await b.newPage();
    const dev = await b.browser().newBrowserCDPSession();
    const cpu = async () => {
      const r = {};
      for (const p of (await dev.send('SystemInfo.getProcessInfo')).processInfo)
        r[p.type] = (r[p.type] ?? 0) + p.cpuTime;
      return r;
    };
    await page.addInitScript(
      `localStorage.setItem('settings',JSON.stringify({resolution:'low',recycleAnswered:true}));localStorage.setItem('cameraCheckOffered','true')`,
    );
    await page.goto(url + q);
    await page.getByRole('button', { name: 'Start recording' }).click();
    await page.getByRole('timer').waitFor();
    await page.waitForTimeout(2000);
    const a = await cpu();
    await page.waitForTimeout(8000);
    const z = await cpu();
    console.log(
      extra,
      q,
      'start',
      Object.values(a)
        .reduce((x, y) => x + y)
        .toFixed(1),
      Object.keys(z)
        .map((k) => k.slice(0, 12) + ' ' + ((z[k] - a[k]) / 8).toFixed(2))
        .join(', '),
    );
    await b.close();
  }
  await close();
})();
