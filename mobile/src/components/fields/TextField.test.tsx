import {screen} from '@testing-library/react-native';
import {fillField, renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {NumberField, TextField} from './TextField.tsx';

const LARGEST_TEXT = {fontScale: 3.571};

test('keeps text on one line at the default text size', async () => {
  await renderComponent(<TextField label="Name" value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Name')).not.toHaveProp('multiline');
});

test('wraps text at a large text size', async () => {
  await renderComponent(<TextField label="Name" value="" onChange={jest.fn()} />, LARGEST_TEXT);

  expect(screen.getByLabelText('Name')).toHaveProp('multiline', true);
});

test.each(['\n', '\r\n', '\t'])('replaces %j in wrapped text with a space', async separator => {
  const onChange = jest.fn();
  await renderComponent(<TextField label="Name" value="" onChange={onChange} />, LARGEST_TEXT);

  await fillField('Name', `Bar${separator}Sol`);

  expect(onChange).toHaveBeenCalledWith('Bar Sol');
});

test('does not wrap a password, which a multiline input would reveal', async () => {
  await renderComponent(<TextField label="Password" secureTextEntry value="" onChange={jest.fn()} />, LARGEST_TEXT);

  expect(screen.getByLabelText('Password')).not.toHaveProp('multiline');
});

test('limits the scale of an amount to the width of the field', async () => {
  await renderComponent(
    <NumberField label="Amount" suffix="€" value="99999999.99" onChange={jest.fn()} />,
    LARGEST_TEXT,
  );

  expect(screen.getByLabelText('Amount').props.maxFontSizeMultiplier).toBeCloseTo(2.5, 1);
});
