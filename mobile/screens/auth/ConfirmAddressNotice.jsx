import { useState } from 'react';
import { SIGN_IN_CODE_MINUTES, signInCodeSchema } from '@tackline/domain';
import { AppText, Notice, Sheet, SubmitButton } from '../../components';
import { useAccountActions } from '../../src/api/account';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import CodeCells from './CodeCells';
import ResendButton from './ResendButton';

export const ConfirmAddressSheet = ({ why, onClose, onConfirmed = onClose }) => {
    const { user } = useSession();
    const { notify } = useFeedback();
    const { confirmAddress, resendConfirmation } = useAccountActions();
    const form = useSchemaForm(signInCodeSchema, { code: '' });

    const confirm = async ({ code }) => {
        await confirmAddress(code);
        notify('Your address is confirmed.');
        onConfirmed();
    };

    return (
        <Sheet title="Confirm your address" tall onClose={onClose}>
            {Boolean(why) && <Notice text={why} />}
            <AppText tone="secondary">
                Enter the code that we mailed to {user.email}. A code lasts {SIGN_IN_CODE_MINUTES}{' '}
                minutes.
            </AppText>
            <CodeCells form={form} onComplete={form.submitWith(confirm)} />
            <SubmitButton form={form} title="Confirm address" needsConnection onSubmit={confirm} />
            <ResendButton onResend={resendConfirmation} />
        </Sheet>
    );
};

/** Reminds a person whose address is unverified. Draws nothing for anyone else. */
const ConfirmAddressNotice = () => {
    const { user } = useSession();
    const [open, setOpen] = useState(false);
    return user.emailVerified ? null : (
        <>
            <Notice
                icon="mail-unread"
                text="Confirm your email address to keep your account safe."
                action={{ title: 'Confirm', onPress: () => setOpen(true) }}
            />
            {open && <ConfirmAddressSheet onClose={() => setOpen(false)} />}
        </>
    );
};

export default ConfirmAddressNotice;
