import {createCanvas, loadImage} from '@napi-rs/canvas';
import {flattenPng} from './flattenPng.ts';

/** The left half is red and the right half is transparent. */
function createLogo(width, height) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = '#c80000';
  context.fillRect(0, 0, width / 2, height);
  return canvas.toBuffer('image/png').toString('base64');
}

async function readImage(base64) {
  const image = await loadImage(Buffer.from(base64, 'base64'));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return {size: [image.width, image.height], getPixel: (x, y) => [...context.getImageData(x, y, 1, 1).data]};
}

test('turns transparency into white', async () => {
  const {getPixel} = await readImage(flattenPng(createLogo(200, 100)));

  expect(getPixel(150, 50)).toEqual([255, 255, 255, 255]);
});

test('keeps the colour of a logo that it shrinks', async () => {
  const {getPixel} = await readImage(flattenPng(createLogo(1800, 300)));

  expect(getPixel(10, 10)).toEqual([200, 0, 0, 255]);
});

test('shrinks a large logo in proportion', async () => {
  expect((await readImage(flattenPng(createLogo(1800, 300)))).size).toEqual([600, 100]);
});

test('refuses a truncated file', () => {
  expect(() => flattenPng(createLogo(200, 100).slice(0, 120))).toThrow('cannot decode the PNG');
});

test('refuses more than 9 million pixels', () => {
  expect(() => flattenPng(createLogo(3002, 3000))).toThrow('got 3002 x 3000');
});
