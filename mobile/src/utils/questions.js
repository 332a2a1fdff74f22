// What `confirm` asks, wherever the same thing is at stake.

export const DISCARD_QUESTION = {
    title: 'Discard changes?',
    message: 'What you entered here hasn’t been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
};

export const deleteQuestion = (noun, message = 'This can’t be undone.') => ({
    title: `Delete this ${noun}?`,
    message,
    action: 'Delete',
    danger: true,
});
