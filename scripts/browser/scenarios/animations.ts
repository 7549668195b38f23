import { ANIMATION_TITLES } from '../../../src/catalog/animationTitles';
import type { AppDriver, Scenario } from '../scenario';

const MAX_SCROLL_COUNT = 60;

/** The room renders only the cards near the viewport, so this scrolls down until one appears. */
async function scrollToCard(app: AppDriver, title: string) {
  const card = app.page.getByLabel(new RegExp(`^${title}, `)).filter({ visible: true });
  await app.page.mouse.move(160, 300);
  for (let count = 0; count < MAX_SCROLL_COUNT && (await card.count()) === 0; count++) {
    await app.page.mouse.wheel(0, 200);
    await app.page.waitForTimeout(100);
  }
  await card.scrollIntoViewIfNeeded();
  return card;
}

async function openAnimation(app: AppDriver, title: string) {
  const card = await scrollToCard(app, title);
  await card.click();
  await app.waitForLabel('Step forward');
}

/** Taps the scrubber at `fraction` of its length. */
export async function scrubTo(app: AppDriver, fraction: number) {
  const slider = app.page.getByRole('slider', { name: 'Step' });
  const { width } = await slider.evaluate(element => element.getBoundingClientRect());
  await slider.click({ position: { x: Math.min(width - 1, width * fraction), y: 22 } });
}

export const scenarios: Scenario[] = [
  {
    name: 'animations-player',
    path: '/animations',
    isMain: true,
    async run(app) {
      await app.capture('animations', 'room');
      await openAnimation(app, 'Bubble sort');
      await app.tap('Edit input');
      await app.fill('Numbers', '5, 3, 120, 1');
      await app.tap('Use this input');
      await app.waitForText('“120” is too big');
      await app.capture('animations', 'input-error');
      await app.fill('Numbers', '40，-12，99，7，-99，63，0，25，-45，7，81，18');
      await app.tap('Use this input');
      await app.tap('Play');
      await app.waitForText(/^([2-9]|\d\d)\/67$/);
      await scrubTo(app, 0.5);
      await app.capture('animations', 'twelve-values');
      await scrubTo(app, 1);
      await app.waitForText('Output: -99 -45');
      await app.capture('animations', 'finished');
    },
  },
  {
    name: 'animations-editors',
    path: '/animations',
    async run(app) {
      await openAnimation(app, 'BFS in a maze');
      await app.tap('Edit input');
      await app.tap('Wall at row 0, column 1');
      await app.capture('animations', 'input-maze');
      await app.tap('Use this input');
      await app.tap('Back');
      for (const id of ['grid-paths', 'prefix-sums', 'dijkstra'] as const) {
        await scrollToCard(app, ANIMATION_TITLES[id]);
        await app.capture('animations', `room-${id}`);
      }
      await openAnimation(app, 'Dijkstra');
      await app.tap('Edit input');
      await app.fill('Road B–D', 'far');
      await app.tap('Use this input');
      await app.capture('animations', 'input-roads');
    },
  },
  {
    name: 'animations-frames',
    path: '/animations',
    async run(app) {
      for (const [id, title] of Object.entries(ANIMATION_TITLES)) {
        await openAnimation(app, title);
        await scrubTo(app, 0.6);
        await app.capture('animation', id);
        await app.page.goBack();
      }
    },
  },
];
