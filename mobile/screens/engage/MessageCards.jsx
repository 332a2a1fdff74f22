import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@tackline/domain';
import { ActionButton, AppText, Card, InitialsBadge, Pill, Row } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { formatMoment } from '../../src/utils/moments';
import { mailLookOf, OUTCOME_LOOKS } from './mailLooks';

const CONSEQUENCES = {
    away: ({ returnDay }) => `Cadence steps wait until ${formatDay(returnDay)}.`,
    delayed: () => 'Their mail server is still trying to deliver it.',
    undelivered: () => 'This mail didn’t arrive, but the address may still work.',
    bounced: () => 'The address is dead, so it went on the do-not-email list.',
    opted_out: () => 'They asked to stop, so they went on the do-not-email list.',
    complained: () => 'They reported it as spam, so they went on the do-not-email list.',
};

export const authorOf = ({ fromName, from, contactName, isFromContact }) =>
    fromName || (isFromContact && contactName) || from || 'Mail server';

const MessageCard = ({ name, address, at, look, text, stripe, children }) => (
    <Card stripe={stripe}>
        <Row gap={10}>
            <InitialsBadge name={name} size={36} />
            <View style={styles.names}>
                <AppText bold lines={1}>
                    {name}
                </AppText>
                <AppText kind="small" lines={1}>
                    {address}
                </AppText>
            </View>
        </Row>
        <AppText selectable>{text || 'This mail has no text.'}</AppText>
        <Row>
            <AppText kind="small" tone="muted" grow>
                {formatMoment(at, useSession())}
            </AppText>
            <Pill {...look} />
        </Row>
        {children}
    </Card>
);

export const SentCard = ({ mail, senderName }) => (
    <MessageCard
        name={senderName}
        address={`To ${mail.to}`}
        at={mail.sentAt ?? mail.updatedAt}
        look={mailLookOf({ state: mail.state })}
        text={mail.body}
    />
);

export const AnswerCard = ({ reply }) => {
    const [whole, setWhole] = useState(false);
    const look = OUTCOME_LOOKS[reply.outcome];
    const consequence = CONSEQUENCES[reply.outcome]?.(reply);
    return (
        <MessageCard
            name={authorOf(reply)}
            address={reply.from}
            at={reply.receivedAt}
            look={look}
            stripe={look.tone}
            text={whole ? reply.text : reply.ownText}
        >
            {consequence && <AppText kind="small">{consequence}</AppText>}
            {reply.text !== reply.ownText && (
                <ActionButton
                    look="quiet"
                    compact
                    title={whole ? 'Show less' : 'Show whole message'}
                    onPress={() => setWhole(!whole)}
                />
            )}
        </MessageCard>
    );
};

const styles = StyleSheet.create({ names: { flex: 1 } });
