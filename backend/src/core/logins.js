/** The Firebase Authentication user with this `{ uid }` or `{ email }`, or null. */
export const findLogin = async ({ auth }, identifier) =>
    (await auth.getUsers([identifier])).users[0] ?? null;
