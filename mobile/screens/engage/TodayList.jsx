import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAILY_SEND_LIMIT, joinFacts } from '@tackline/domain';
import {
    ActionButton,
    IconButton,
    ListCard,
    LoadState,
    Pill,
    RecordList,
    Section,
    Sheet,
    WaitingPill,
} from '../../components';
import { useDealActions } from '../../src/api/deals';
import { useDueSteps, useTodayItems } from '../../src/api/today';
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

const More = props => (
    <ActionButton look="quiet" compact title="Show more" needsConnection {...props} />
);

/** Fetches as many due steps as a day allows, and then holds that list still. */
const SendAll = ({ onClose }) => {
    const { rows, hasMore } = useDueSteps(DAILY_SEND_LIMIT);
    const [steps, setSteps] = useState(null);
    if (!steps && (!hasMore || rows.length >= DAILY_SEND_LIMIT)) {
        setSteps(rows);
    }
    return steps ? (
        <SendAllSheet enrollments={steps} onClose={onClose} />
    ) : (
        <Sheet title="Send all" tall onClose={onClose}>
            <LoadState status="loading" />
        </Sheet>
    );
};

const ROWS = {
    heading: Heading,
    more: More,
    reply: memo(ReplyRow),
    enrollment: memo(StepRow),
    deal: memo(NextStepRow),
};

const kindOf = row => row.kind;

const spanHeadings = (layout, row, index, columns) => {
    layout.span = ['heading', 'more'].includes(row.kind) ? columns : 1;
};

const drawRow = ({ kind, props }) => {
    const Drawn = ROWS[kind];
    return <Drawn {...props} />;
};

const groupOf = (title, kind, records, onMore, action) =>
    records.length
        ? [
              {
                  id: title,
                  kind: 'heading',
                  props: {
                      title: joinFacts(title, `${records.length}${onMore ? '+' : ''}`),
                      action,
                  },
              },
              ...records.map(record => ({ id: record.id, kind, props: { [kind]: record } })),
              ...(onMore ? [{ id: `more/${kind}`, kind: 'more', props: { onPress: onMore } }] : []),
          ]
        : [];

const TodayList = props => {
    const { replies, dueSteps, nextSteps, moreReplies, moreSteps, status, refresh } =
        useTodayItems();
    const [sending, setSending] = useState(false);
    const sendAll = {
        title: 'Send all',
        icon: 'paper-plane',
        needsConnection: true,
        onPress: () => setSending(true),
    };
    const rows = [
        ...groupOf('Replies', 'reply', replies, moreReplies),
        ...groupOf('Cadence steps', 'enrollment', dueSteps, moreSteps, sendAll),
        ...groupOf('Deal next steps', 'deal', nextSteps),
    ];

    return (
        <>
            <RecordList
                list={{ rows, status, refresh }}
                renderRow={drawRow}
                getItemType={kindOf}
                grid
                overrideItemLayout={spanHeadings}
                {...props}
            />
            {sending && <SendAll onClose={() => setSending(false)} />}
        </>
    );
};

const styles = StyleSheet.create({ heading: { paddingTop: 8, paddingBottom: 2 } });

export default TodayList;
