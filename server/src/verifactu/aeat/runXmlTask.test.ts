import {runXmlTask} from './runXmlTask.ts';

test('concurrent tasks each get their own result', async () => {
  const tasks = ['1', '2'].map(value => runXmlTask({kind: 'build', content: {Number: value}}));

  expect(await Promise.all(tasks)).toEqual(['<Number>1</Number>', '<Number>2</Number>']);
});

test('a task that crashes the worker does not fail the task queued after it', async () => {
  const crashingTask = runXmlTask({kind: 'parseSoapBody', xml: '<Envelope><!-- unclosed comment'});
  const queuedTask = runXmlTask({kind: 'parseSoapBody', xml: '<Envelope><Body>text</Body></Envelope>'});

  expect(await Promise.allSettled([crashingTask, queuedTask])).toMatchObject([
    {status: 'rejected'},
    {status: 'fulfilled', value: 'text'},
  ]);
});
