import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SENT_LOG_STATES, UNSENT_STATES } from '@tackline/domain';
import { ActionButton, RecordList, Segments, TabPage, Toolbar } from '../../components';
import { useCadences } from '../../src/api/cadences';
import { useOwnMail } from '../../src/api/drafts';
import { useMailboxActions } from '../../src/api/mailbox';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useTask } from '../../src/hooks/useTask';
import CadenceRow from './CadenceRow';
import MailAtHand from './MailAtHand';
import MailboxNotice from './MailboxNotice';
import MailRow from './MailRow';
import TodayList from './TodayList';

const SEGMENTS = { today: 'Today', cadences: 'Cadences', drafts: 'Drafts', sent: 'Sent' };

const EMPTY_STATES = {
    today: {
        icon: 'checkmark-done',
        tone: 'success',
        title: 'All caught up',
        hint: 'Replies, due cadence steps and your deals’ next steps show up here.',
    },
    cadences: {
        icon: 'layers',
        title: 'No cadences yet',
        hint: 'Write a series of mails once. Today tells you when each is due, until they reply.',
    },
    drafts: {
        icon: 'create',
        title: 'No drafts',
        hint: 'What you start writing is kept here until you send it.',
    },
    sent: {
        icon: 'paper-plane',
        title: 'Nothing sent yet',
        hint: 'Each mail you send is listed here with what came of it.',
    },
};

const drawMail = mail => <MailRow mail={mail} />;

const MailList = ({ states, ...props }) => (
    <RecordList grid list={useOwnMail(states)} renderRow={drawMail} {...props} />
);

const CadenceList = props => {
    const navigation = useNavigation();
    return (
        <RecordList
            grid
            list={useCadences()}
            renderRow={cadence => (
                <CadenceRow
                    cadence={cadence}
                    onPress={() => navigation.navigate('Cadence', { id: cadence.id })}
                />
            )}
            {...props}
        />
    );
};

/** Does what pulling the list does, for those who cannot pull it. */
const CheckButton = () => {
    const { notify } = useFeedback();
    const { checkReplies } = useMailboxActions();
    const [check, busy] = useTask(() =>
        checkReplies().then(() => notify('Replies are up to date')),
    );
    return (
        <ActionButton
            look="quiet"
            compact
            icon="refresh"
            title="Check for replies"
            busy={busy}
            needsConnection
            onPress={check}
        />
    );
};

const EngageScreen = ({ navigation, route }) => {
    const [segment, setSegment] = useState('today');
    const { checkReplies } = useMailboxActions();

    const asked = route.params?.show;
    useEffect(() => {
        if (asked) {
            setSegment(asked);
            navigation.setParams({ show: undefined });
        }
    }, [asked, navigation]);

    const add =
        segment === 'cadences'
            ? {
                  icon: 'add',
                  label: 'New cadence',
                  onPress: () => navigation.navigate('CadenceForm'),
              }
            : { icon: 'create', label: 'New draft', onPress: () => navigation.navigate('Draft') };
    const action =
        segment === 'today'
            ? { title: 'Go to cadences', onPress: () => setSegment('cadences') }
            : { title: add.label, onPress: add.onPress };
    const empty = { ...EMPTY_STATES[segment], action };

    return (
        <TabPage title="Engage" action={add}>
            <Toolbar grid>
                <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
                <MailboxNotice />
            </Toolbar>
            {segment === 'today' && (
                <TodayList
                    empty={empty}
                    onRefresh={checkReplies}
                    ListFooterComponent={CheckButton}
                />
            )}
            {segment === 'cadences' && <CadenceList empty={empty} />}
            {segment === 'drafts' && <MailList states={UNSENT_STATES} empty={empty} />}
            {segment === 'sent' && (
                <MailList states={SENT_LOG_STATES} empty={empty} onRefresh={checkReplies} />
            )}
            <MailAtHand />
        </TabPage>
    );
};

export default EngageScreen;
