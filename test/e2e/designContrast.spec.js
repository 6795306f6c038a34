import tinycolor from 'tinycolor2';
import { CONTACT_SHEET_VIEWPORT, visitEachFamily } from './support/contactSheet';
import { expect, test } from './support/fixtures';

const MIN_CONTRAST = 4.5;
const HIDDEN_TEXT_STYLE = '[data-testid$="design"] [dir="auto"] { visibility: hidden }';

test.use({ viewport: CONTACT_SHEET_VIEWPORT });

// Runs in the page. Returns each line of text with the distinct colours behind it in `imageUrl`.
const readTextBackgrounds = async (designElements, imageUrl) => {
  const image = await createImageBitmap(await (await fetch(imageUrl)).blob());
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);

  return designElements.flatMap((designElement) =>
    [...designElement.querySelectorAll('[dir="auto"]')].map((line) => {
      const range = document.createRange();
      range.selectNodeContents(line);
      const { x, y, width, height } = range.getBoundingClientRect();
      const { color, fontSize } = getComputedStyle(line);
      const emSize = parseFloat(fontSize);
      const { data } = context.getImageData(x, y + (height - emSize) / 2, width, emSize);
      const backgrounds = new Set();
      for (let offset = 0; offset < data.length; offset += 4) {
        backgrounds.add(`rgb(${data.subarray(offset, offset + 3)})`);
      }
      const label = `${designElement.ariaLabel} "${line.textContent}"`;
      return { label, color, backgrounds: [...backgrounds] };
    }),
  );
};

test('every line of every built-in design contrasts with each pixel behind it', async ({
  page,
}) => {
  test.slow();
  const lines = [];

  await visitEachFamily(page, async () => {
    const image = await page.screenshot({ style: HIDDEN_TEXT_STYLE });
    const imageUrl = `data:image/png;base64,${image.toString('base64')}`;
    lines.push(...(await page.getByTestId(/design$/).evaluateAll(readTextBackgrounds, imageUrl)));
  });

  const illegibleLines = lines.filter(({ color, backgrounds }) =>
    backgrounds.some((background) => tinycolor.readability(color, background) < MIN_CONTRAST),
  );
  expect(lines.length).toBeGreaterThan(1800);
  expect(illegibleLines.map(({ label }) => label)).toEqual([]);
});
