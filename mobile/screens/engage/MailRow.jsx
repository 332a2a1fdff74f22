import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { joinFacts } from '@tackline/domain';
import { ListCard, Pill, WaitingPill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { formatMoment } from '../../src/utils/moments';
import { mailLookOf } from './mailLooks';

const STRIPES = { failed: 'error', unknown: 'warning' };

/** A mail in a list. Where the recipient is known already, it names its `sender` instead. */
const MailRow = ({ mail, sender }) => {
    const navigation = useNavigation();
    const when = formatMoment(mail.sentAt ?? mail.updatedAt, useSession());
    const recipient = mail.contactName || mail.to;
    return (
        <ListCard
            title={mail.subject || 'No subject'}
            subtitle={joinFacts(sender ?? (recipient || 'No recipient'), mail.error ?? when)}
            initialsOf={recipient}
            icon={sender || !recipient ? 'mail' : undefined}
            tone="purple"
            stripe={STRIPES[mail.state]}
            pills={
                <>
                    <Pill {...mailLookOf(mail)} />
                    {Boolean(mail.enrollmentId) && (
                        <Pill text={mail.cadenceName ?? 'Cadence step'} tone="indigo" />
                    )}
                    {mail.waiting && <WaitingPill />}
                </>
            }
            onPress={() => navigation.navigate('Draft', { id: mail.id })}
        />
    );
};

export default memo(MailRow);
