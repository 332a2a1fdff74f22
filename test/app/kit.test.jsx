import { act, fireEvent, screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { amountField, tagsField } from '@tackline/domain';
import { ActionButton, AppText, FormField, SubmitButton, TagsField } from '../../mobile/components';
import CrashBoundary from '../../mobile/components/CrashBoundary';
import { offlineError } from '../../mobile/src/api/errors';
import { useSchemaForm } from '../../mobile/src/hooks/useSchemaForm';
import { darkPalette } from '../../mobile/src/theme/palettes';
import { createFakeStorage } from '../fakes/device';
import { renderWithKit } from './renderWithKit';

const Form = ({ onSubmit }) => {
    const form = useSchemaForm(v.object({ amount: amountField, tags: tagsField }), {
        amount: '',
        tags: [],
    });
    return (
        <>
            <FormField form={form} name="amount" label="Amount" />
            <FormField form={form} name="tags" as={TagsField} label="Tags" commaSeparated />
            <SubmitButton form={form} title="Save" onSubmit={onSubmit} />
        </>
    );
};

const type = (label, text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const save = () => act(async () => fireEvent.press(screen.getByText('Save')));

test('a form shows an error beside its field and saves nothing', async () => {
    const onSubmit = jest.fn();
    await renderWithKit(<Form onSubmit={onSubmit} />);
    await type('Amount', '-5');
    await save();
    expect(screen.getByText('Amount can’t be negative')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
});

test('a tag that is still in the input is saved too', async () => {
    const onSubmit = jest.fn();
    await renderWithKit(<Form onSubmit={onSubmit} />);
    await type('Amount', '25k');
    await type('Tags', 'Retail');
    await act(async () => fireEvent(screen.getByLabelText('Tags'), 'submitEditing'));
    await type('Tags', 'Ener');
    await type('Tags', 'Energy');
    await save();
    expect(onSubmit).toHaveBeenCalledWith({ amount: 2500000, tags: ['Retail', 'Energy'] });
});

test('a comma ends a tag', async () => {
    const onSubmit = jest.fn();
    await renderWithKit(<Form onSubmit={onSubmit} />);
    await type('Amount', '1');
    await type('Tags', 'fleet, cold chain;Fleet,, docks');
    await save();
    expect(onSubmit).toHaveBeenCalledWith({ amount: 100, tags: ['fleet', 'cold chain', 'docks'] });
});

test('a failed save says why and keeps what was typed', async () => {
    await renderWithKit(<Form onSubmit={() => Promise.reject(offlineError())} />);
    await type('Amount', '12');
    await save();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('a button that needs the server is off while offline', async () => {
    const { connectivity } = await renderWithKit(<ActionButton title="Send" needsConnection />);
    act(() => connectivity.set(false));
    expect(screen.getByRole('button', { name: 'Send. Needs connection' })).toBeDisabled();
});

test('the stored theme is used', async () => {
    const storage = createFakeStorage();
    await storage.setItem('theme', 'dark');
    await renderWithKit(<AppText>Hello</AppText>, { storage });
    expect(screen.getByText('Hello')).toHaveStyle({ color: darkPalette.text });
});

test('a crash is reported and offers a new start', async () => {
    const onError = jest.fn();
    const Broken = () => {
        throw new Error('broken');
    };
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderWithKit(
        <CrashBoundary onError={onError}>
            <Broken />
        </CrashBoundary>,
    );
    quiet.mockRestore();
    expect(onError).toHaveBeenCalledWith(new Error('broken'));
    expect(screen.getByText('Start again')).toBeOnTheScreen();
});
