import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {renderComponent, setViewport} from '../../../../dev/testing/renderApp.tsx';
import {Text, TextField, TwoPane} from '../index.ts';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChange={setNote} />;
}

beforeEach(() => renderComponent(<TwoPane left={<Text>List</Text>} right={<NoteField />} />));

test('shows one pane below 840 dp', async () => {
  await setViewport('portraitTablet');

  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('keeps the input of the second pane across rotations', async () => {
  await setViewport('tablet');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Llamar antes');

  await setViewport('portraitTablet');
  await setViewport('tablet');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Llamar antes');
});
