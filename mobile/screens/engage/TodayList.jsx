import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAILY_SEND_LIMIT, joinFacts } from '@tackline/domain';
import { IconButton, ListCard, Pill, RecordList, Section, WaitingPill } from '../../components';
import { useDealActions } from '../../src/api/deals';
import { useTodayItems } from '../../src/api/today';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { dueLookOf } from './mailLooks';
import ReplyRow from './ReplyRow';
import SendAllSheet from './SendAllSheet';
import StepRow from './StepRow';

const NextStepRow = ({ deal }) => {
    const navigation = useNavigation();
    const { attempt, notify } = useFeedback();
    const { completeNextStep } = useDealActions();
    const look = dueLookOf(deal.nextStepDate, useSession().today);
    const title = deal.nextStep || 'Follow up';

    const complete = async () => {
        await completeNextStep(deal);
        notify('Step done', {
            action: {
                label: 'Set next step',
                onPress: () => navigation.navigate('NextStep', { id: deal.id }),
            },
        });
    };

    return (
        <ListCard
            icon="flag"
            tone="success"
            title={title}
            subtitle={joinFacts(deal.name, deal.companyName)}
            stripe={look.tone}
            pills={
                <>
                    <Pill {...look} />
                    {deal.waiting && <WaitingPill />}
                </>
            }
            accessory={
                <IconButton
                    icon="checkmark-circle"
                    tone="success"
                    label={`Done: ${title}`}
                    onPress={() => attempt(complete)}
                />
            }
            onPress={() => navigation.navigate('Opportunity', { id: deal.id })}
        />
    );
};

const Heading = props => (
    <View style={styles.heading}>
        <Section small {...props} />
    </View>
);

const ROWS = { heading: Heading, reply: ReplyRow, enrollment: StepRow, deal: NextStepRow };

const kindOf = row => row.kind;

const spanHeadings = (layout, row, index, columns) => {
    layout.span = row.kind === 'heading' ? columns : 1;
};

const drawRow = ({ kind, props }) => {
    const Drawn = ROWS[kind];
    return <Drawn {...props} />;
};

const groupOf = (title, kind, records, action) =>
    records.length
        ? [
              {
                  id: title,
                  kind: 'heading',
                  props: { title: joinFacts(title, records.length), action },
              },
              ...records.map(record => ({ id: record.id, kind, props: { [kind]: record } })),
          ]
        : [];

const TodayList = props => {
    const { replies, dueSteps, nextSteps, ...list } = useTodayItems(DAILY_SEND_LIMIT);
    const [sending, setSending] = useState(null);
    const sendAll = {
        title: 'Send all',
        icon: 'paper-plane',
        needsConnection: true,
        onPress: () => setSending(dueSteps),
    };
    const rows = [
        ...groupOf('Replies', 'reply', replies),
        ...groupOf('Cadence steps', 'enrollment', dueSteps, sendAll),
        ...groupOf('Deal next steps', 'deal', nextSteps),
    ];

    return (
        <>
            <RecordList
                list={{ ...list, rows }}
                renderRow={drawRow}
                getItemType={kindOf}
                grid
                overrideItemLayout={spanHeadings}
                {...props}
            />
            {sending && <SendAllSheet enrollments={sending} onClose={() => setSending(null)} />}
        </>
    );
};

const styles = StyleSheet.create({ heading: { paddingTop: 8, paddingBottom: 2 } });

export default TodayList;
