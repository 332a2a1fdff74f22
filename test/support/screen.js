const escaped = text => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** A control's whole name, or all but the detail that follows it: "Profile. Name and signature". */
const named = name => ({
    name: typeof name === 'string' ? new RegExp(`^${escaped(name)}(\\. .*)?$`) : name,
});

/** What a person can see and do on a Playwright page. Screens under the top one do not count. */
export const screenOf = page => {
    const onTop = page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)');
    const text = wanted =>
        page.getByText(wanted, { exact: true }).and(onTop).filter({ visible: true });
    const field = label =>
        page.getByLabel(label, { exact: true }).and(onTop).and(page.locator('input, textarea'));
    /** The last match, since dialogs and sheets come after the page beneath them. */
    const control = name =>
        ['tab', 'radio', 'checkbox', 'link', 'switch']
            .reduce(
                (found, role) => found.or(page.getByRole(role, named(name))),
                page.getByRole('button', named(name)),
            )
            .last();

    const tap = name => control(name).click();
    const fill = async values => {
        for (const [label, value] of Object.entries(values)) {
            await field(label).last().fill(value);
        }
    };

    return {
        page,
        text,
        field,
        control,
        tap,
        fill,
        tapText: wanted => text(wanted).last().click(),
        sees: wanted => text(wanted).first().waitFor(),
        seesNo: wanted => text(wanted).first().waitFor({ state: 'hidden' }),
        signIn: async ({ email, password }) => {
            await fill({ Email: email, Password: password });
            await tap('Sign in');
        },
        /** Taps a button that opens the file picker, and picks a file with this name and content. */
        pickFile: async (button, name, buffer) => {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
            await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
        },
        /** Drags the row with this text sideways; a negative distance is to the left. */
        swipe: async (wanted, distance) => {
            await text(wanted).first().hover();
            const { x, y, height } = await text(wanted).first().boundingBox();
            const start = x + (distance > 0 ? 10 : 150);
            await page.mouse.move(start, y + height / 2);
            await page.mouse.down();
            await page.mouse.move(start + distance, y + height / 2, { steps: 8 });
            await page.mouse.up();
        },
    };
};
