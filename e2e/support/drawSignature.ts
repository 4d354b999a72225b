import type {BrowserApp} from './browserApp.ts';

/** Draws one zigzag stroke on the open signature pad. */
export async function drawSignature(app: BrowserApp): Promise<void> {
  const {mouse} = app.page;
  const {x, y} = (await app.getByLabel('Signature area').boundingBox())!;
  await mouse.move(x + 60, y + 130);
  await mouse.down();
  await mouse.move(x + 120, y + 40, {steps: 4});
  await mouse.move(x + 150, y + 140, {steps: 4});
  await mouse.move(x + 280, y + 70, {steps: 4});
  await mouse.up();
}
