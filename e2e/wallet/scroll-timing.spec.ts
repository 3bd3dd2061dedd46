import { createHolder } from '../harness/api-fixtures.ts';
import { insertFailedSales } from '../harness/phone-wallet.ts';
import { expect, test } from '../harness/phone.ts';

const ROW_COUNT = 10_000;
const CPU_SLOWDOWN = 4;
const SCROLL_PIXELS_PER_FRAME = 280;
const MAX_TASK_MS = 100;

/** Runs in the page. The oldest row is the sale of 1 UV. */
async function scrollToOldestRow(list, pixelsPerFrame) {
  while (!list.textContent.includes('Fuel1\u00A0UV')) {
    list.scrollTop += pixelsPerFrame;
    await new Promise(requestAnimationFrame);
  }
}

/** The CPU time of each task on the page's main thread. */
function listTaskTimesMs({ traceEvents }) {
  const mainThreadIds = traceEvents
    .filter(({ args }) => args?.name === 'CrRendererMain')
    .map(({ tid }) => tid);
  return traceEvents
    .filter(
      ({ name, tid }) => name === 'ThreadControllerImpl::RunTask' && mainThreadIds.includes(tid),
    )
    .map(({ tdur = 0 }) => tdur / 1000);
}

test.skip(!process.env.MEASURE_SCROLL, 'A timing of several minutes: set MEASURE_SCROLL=1');

test('History scrolls 10,000 rows with no long task on a slow CPU', async ({
  browser,
  phone,
  page,
  server,
}) => {
  test.setTimeout(900_000);
  const holder = await createHolder(server);
  await insertFailedSales(server, holder, ROW_COUNT);
  await phone.signIn(holder);
  await phone.pressButton('See all');
  await expect(phone.getText('9,993 UV')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

  await browser.startTracing(page, { categories: ['toplevel'] });
  await phone.getByTestId('paged-list').evaluate(scrollToOldestRow, SCROLL_PIXELS_PER_FRAME);
  const trace = JSON.parse(String(await browser.stopTracing()));

  const taskTimesMs = listTaskTimesMs(trace);
  const longTaskTimesMs = taskTimesMs.filter((timeMs) => timeMs > MAX_TASK_MS);
  console.log({
    taskCount: taskTimesMs.length,
    longestMs: taskTimesMs.reduce((longest, timeMs) => Math.max(longest, timeMs)),
  });
  expect(longTaskTimesMs).toEqual([]);
});
