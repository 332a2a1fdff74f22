import { useState } from 'react';
import { accountAddressSchema, dayOf, formatDay, INVITE_DAYS } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    FormField,
    FormSheet,
    IconButton,
    ListCard,
    ListSection,
    OptionsSheet,
} from '../../components';
import { useInvites, useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { ConfirmAddressSheet } from '../auth/ConfirmAddressNotice';

const useSendInvite = () => {
    const { inviteMember } = useTeamActions();
    const { notify } = useFeedback();
    return async ({ email }) => {
        await inviteMember(email);
        notify(`Invite sent to ${email}`);
    };
};

const InviteSheet = ({ onClose }) => {
    const sendInvite = useSendInvite();
    const form = useSchemaForm(accountAddressSchema, { email: '' });
    const send = values => sendInvite(values).then(onClose);

    return (
        <FormSheet
            title="Invite a seller"
            form={form}
            submitTitle="Send invite"
            needsConnection
            onSubmit={send}
            onClose={onClose}
        >
            <AppText tone="secondary">
                They get a code by mail that works once, for {INVITE_DAYS} days. They join on your
                team’s plan and see all of its records.
            </AppText>
            <FormField
                form={form}
                name="email"
                label="Their email"
                icon="mail"
                kind="email"
                enterKeyHint="send"
                onSubmitEditing={form.submitWith(send)}
            />
        </FormSheet>
    );
};

export const InviteButton = () => {
    const { user } = useSession();
    const [step, setStep] = useState(null);
    const close = () => setStep(null);
    return (
        <>
            <ActionButton
                icon="person-add"
                title="Invite a seller"
                needsConnection
                onPress={() => setStep(user.emailVerified ? 'invite' : 'confirm')}
            />
            {step === 'confirm' && (
                <ConfirmAddressSheet
                    why="Invites go out in your name, so confirm your own address first."
                    onConfirmed={() => setStep('invite')}
                    onClose={close}
                />
            )}
            {step === 'invite' && <InviteSheet onClose={close} />}
        </>
    );
};

const InviteRow = ({ invite }) => {
    const { timeZone } = useSession();
    const { attempt } = useFeedback();
    const { cancelInvite } = useTeamActions();
    const sendInvite = useSendInvite();
    const [open, setOpen] = useState(false);

    const options = [
        {
            icon: 'paper-plane',
            label: 'Send again',
            hint: 'The earlier code stops working',
            onPress: () => attempt(() => sendInvite(invite)),
        },
        {
            icon: 'close-circle',
            tone: 'error',
            label: 'Cancel invite',
            onPress: () => attempt(() => cancelInvite(invite.id)),
        },
    ];

    return (
        <>
            <ListCard
                icon="mail-unread"
                tone="warning"
                title={invite.email}
                subtitle={`Expires ${formatDay(dayOf(invite.expiresAt, timeZone))}`}
                accessory={
                    <IconButton
                        icon="ellipsis-horizontal"
                        tone="muted"
                        label={`Manage invite to ${invite.email}`}
                        onPress={() => setOpen(true)}
                    />
                }
            />
            {open && (
                <OptionsSheet
                    title={invite.email}
                    options={options}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

const InvitesSection = () => (
    <ListSection
        title="Invited"
        small
        list={useInvites()}
        icon="mail-unread"
        empty="No open invites."
        renderRow={invite => <InviteRow invite={invite} />}
    />
);

export default InvitesSection;
