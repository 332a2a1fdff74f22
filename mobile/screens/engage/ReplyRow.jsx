import { useNavigation } from '@react-navigation/native';
import { ListCard, Pill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { formatMoment } from '../../src/utils/moments';
import { OUTCOME_LOOKS } from './mailLooks';
import { authorOf } from './MessageCards';

const ReplyRow = ({ reply }) => {
    const navigation = useNavigation();
    const look = OUTCOME_LOOKS[reply.outcome];
    return (
        <ListCard
            title={authorOf(reply)}
            subtitle={reply.ownText.slice(0, 300).replace(/\s+/g, ' ') || reply.subject}
            stripe={look.tone}
            pills={
                <>
                    <Pill {...look} />
                    <Pill text={formatMoment(reply.receivedAt, useSession())} tone="secondary" />
                </>
            }
            onPress={() => navigation.navigate('Draft', { id: reply.draftId })}
        />
    );
};

export default ReplyRow;
