import { useState } from 'react';
import { TEAM_ROLE_LABELS } from '@tackline/domain';
import { IconButton, ListCard, OptionsSheet, Pill } from '../../components';
import { useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import MemberPickerSheet from './MemberPickerSheet';

const MemberRow = ({ member }) => {
    const { uid, user } = useSession();
    const { attempt, confirm, notify } = useFeedback();
    const { handOverTeam, removeMember } = useTeamActions();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);

    const ifAgreed = async (question, work, outcome) => {
        if ((await confirm(question)) && (await attempt(work))) {
            notify(outcome);
        }
    };

    const handOver = () =>
        ifAgreed(
            {
                title: `Make ${member.name} the owner?`,
                message:
                    'You become a seller and keep your records. Only they can hand the team back.',
                action: 'Hand over',
            },
            () => handOverTeam(member.id),
            `${member.name} now owns the team.`,
        );

    const remove = heir =>
        ifAgreed(
            {
                title: `Remove ${member.name}?`,
                message: `They lose access at once. Their records go to ${heir.id === uid ? 'you' : heir.name}, their enrollments end, and their mailbox and conversations are deleted.`,
                action: 'Remove',
                danger: true,
            },
            () => removeMember(member.id, heir.id),
            `${member.name} was removed.`,
        );

    const options = [
        {
            icon: 'key',
            tone: 'purple',
            label: 'Hand the team over',
            hint: 'They become its owner',
            onPress: handOver,
        },
        {
            icon: 'person-remove',
            tone: 'error',
            label: 'Remove from team',
            hint: 'You choose who gets their records',
            onPress: () => setSheet('heir'),
        },
    ];

    return (
        <>
            <ListCard
                title={member.name}
                subtitle={member.email}
                pills={
                    <>
                        <Pill
                            tone={member.role === 'owner' ? 'purple' : 'blue'}
                            text={TEAM_ROLE_LABELS[member.role]}
                        />
                        {member.id === uid && <Pill tone="success" text="You" />}
                    </>
                }
                accessory={
                    user.role === 'owner' &&
                    member.id !== uid && (
                        <IconButton
                            icon="ellipsis-horizontal"
                            tone="muted"
                            label={`Manage ${member.name}`}
                            onPress={() => setSheet('menu')}
                        />
                    )
                }
            />
            {sheet === 'menu' && (
                <OptionsSheet title={member.name} options={options} onClose={close} />
            )}
            {sheet === 'heir' && (
                <MemberPickerSheet
                    title="Who gets their records?"
                    hint={`The accounts, contacts, deals and documents that ${member.name} owns go to this person.`}
                    exceptId={member.id}
                    onPick={remove}
                    onClose={close}
                />
            )}
        </>
    );
};

export default MemberRow;
