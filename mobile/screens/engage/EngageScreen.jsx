import { useState } from 'react';
import { ListCard, Pill, RecordList, Segments, TabPage, Toolbar } from '../../components';
import { useOwnMail } from '../../src/api/drafts';

const SEGMENTS = { drafts: 'Drafts', sent: 'Sent' };

const EMPTY_STATES = {
    drafts: {
        icon: 'create',
        title: 'No drafts',
        hint: 'Ask the copilot for an email and save it as a draft.',
    },
    sent: {
        icon: 'paper-plane',
        title: 'Nothing sent yet',
        hint: 'Mail that you send is listed here.',
    },
};

const EngageScreen = ({ navigation }) => {
    const [segment, setSegment] = useState('drafts');
    const mail = useOwnMail(segment === 'sent' ? ['sent'] : ['draft']);

    return (
        <TabPage title="Engage">
            <Toolbar>
                <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
            </Toolbar>
            <RecordList
                key={segment}
                list={mail}
                empty={EMPTY_STATES[segment]}
                renderRow={draft => (
                    <ListCard
                        icon="mail"
                        tone="purple"
                        title={draft.subject || 'No subject'}
                        subtitle={draft.to}
                        pills={draft.state === 'failed' && <Pill text="Failed" tone="error" />}
                        onPress={() => navigation.navigate('Draft', { id: draft.id })}
                    />
                )}
            />
        </TabPage>
    );
};

export default EngageScreen;
