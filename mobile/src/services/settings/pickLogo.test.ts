import {createCanvas, loadImage} from '@napi-rs/canvas';
import {pickLogo} from './pickLogo.ts';

const pickPng = base64 => pickLogo({pickFile: async () => ({fileName: 'logo.png', mimeType: 'image/png', base64})});

test('scales a large PNG down', async () => {
  const dataUrl = await pickPng(createCanvas(1200, 200).toBuffer('image/png').toString('base64'));

  expect((await loadImage(dataUrl)).width).toBe(600);
});

test('refuses a truncated PNG', async () => {
  await expect(pickPng('iVBORw0KGgoAAAAN')).rejects.toMatchObject({code: 'invalidLogo'});
});
