import { useState } from 'react';
import { ActionButton, ListSection, Page, ScrollBody } from '../../components';
import { useMembers } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import JoinTeamSheet from '../auth/JoinTeamSheet';
import InvitesSection, { InviteButton } from './InvitesSection';
import MemberRow from './MemberRow';

const TeamScreen = () => {
    const isOwner = useSession().user.role === 'owner';
    const members = useMembers();
    const [joining, setJoining] = useState(false);

    return (
        <Page title="Team" footer={isOwner && <InviteButton />}>
            <ScrollBody>
                <ListSection
                    title="Members"
                    small
                    list={members}
                    renderRow={member => <MemberRow member={member} />}
                />
                {isOwner && <InvitesSection />}
                {(!isOwner || members.rows.length === 1) && (
                    <ActionButton
                        look="quiet"
                        compact
                        title="Join another team"
                        onPress={() => setJoining(true)}
                    />
                )}
            </ScrollBody>
            {joining && <JoinTeamSheet onClose={() => setJoining(false)} />}
        </Page>
    );
};

export default TeamScreen;
