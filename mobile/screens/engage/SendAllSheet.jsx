import { useEffect, useRef, useState } from 'react';
import { countOf, DAILY_SEND_LIMIT, joinFacts, stepDraftId } from '@tackline/domain';
import { ActionButton, AppText, Card, Meter, Pill, Row, Sheet } from '../../components';
import { useCadenceActions } from '../../src/api/cadences';
import { useTeam } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { mailLookOf, stepPlaceOf } from './mailLooks';
import PostalAddressCard from './PostalAddressCard';

const HELD = { text: 'Held', icon: 'pause', tone: 'warning' };
const CUT_OFF = {
    state: 'unknown',
    error: 'The connection dropped. If it went out, it leaves Today.',
};

const useSendingRun = enrollments => {
    const { explain } = useFeedback();
    const { sendStep } = useCadenceActions();
    const [results, setResults] = useState({});
    const [phase, setPhase] = useState('ready');
    const stopped = useRef(false);
    const stop = () => {
        stopped.current = true;
    };
    useEffect(() => stop, []);

    const start = async () => {
        stopped.current = false;
        setPhase('running');
        for (const { id, stepId } of enrollments) {
            const show = result => setResults(shown => ({ ...shown, [id]: result }));
            show({ state: 'sending' });
            const result = await sendStep(id, stepDraftId(id, stepId)).catch(thrown => {
                const { message, reason } = explain(thrown);
                return reason === 'offline' ? CUT_OFF : { error: message };
            });
            show(result);
            if (stopped.current || result === CUT_OFF) {
                break;
            }
        }
        setPhase('ended');
    };
    return { results, phase, start, stop };
};

/** Sends the given due steps one by one. Closing the sheet stops after the mail in hand. */
const SendAllSheet = ({ enrollments, onClose }) => {
    const { results, phase, start, stop } = useSendingRun(enrollments);
    const { record: team } = useTeam();
    const total = enrollments.length;
    const tried = Object.values(results).filter(({ state }) => state !== 'sending');
    const sent = tried.filter(({ state }) => state === 'sent').length;
    const buttons = {
        ready: {
            title: `Send ${countOf(total, 'mail')}`,
            icon: 'paper-plane',
            needsConnection: true,
            disabled: !team?.postalAddress || team.waiting,
            onPress: start,
        },
        running: { title: 'Stop', look: 'soft', onPress: stop },
        ended: { title: 'Done', onPress: onClose },
    };

    return (
        <Sheet title="Send all" tall onClose={onClose}>
            <PostalAddressCard />
            {phase === 'ready' ? (
                <AppText tone="secondary">
                    Each step goes out as it is written, with your edits. You can send{' '}
                    {DAILY_SEND_LIMIT} mails a day.
                </AppText>
            ) : (
                <Meter
                    label="Progress"
                    caption={`${sent} of ${total} sent`}
                    share={tried.length / total}
                />
            )}
            <ActionButton {...buttons[phase]} />
            {enrollments.map(enrollment => {
                const result = results[enrollment.id];
                const look = result && (mailLookOf(result) ?? HELD);
                return (
                    <Card key={enrollment.id} stripe={result?.error ? look.tone : undefined}>
                        <Row>
                            <AppText bold grow lines={1}>
                                {enrollment.contactName}
                            </AppText>
                            {look && <Pill {...look} />}
                        </Row>
                        <AppText kind="small">
                            {result?.error ??
                                joinFacts(
                                    enrollment.companyName,
                                    enrollment.cadenceName,
                                    stepPlaceOf(enrollment),
                                )}
                        </AppText>
                    </Card>
                );
            })}
        </Sheet>
    );
};

export default SendAllSheet;
