import { useState } from 'react';
import { UNSENT_STATES } from '@tackline/domain';
import { RecordGate } from '../../components';
import { useDraft } from '../../src/api/drafts';
import { useSession } from '../../src/context/SessionContext';
import DraftEditor from './DraftEditor';
import ThreadPage from './ThreadPage';

/**
 * The mail `id`: its editor while it is the seller's to send, and its thread after that. With
 * `start`, a mail that does not exist yet opens with those fields; at once if it `isNew`.
 */
const MailPage = ({ id, start, isNew }) => {
    const { uid } = useSession();
    const result = useDraft(id);
    const [sending, setSending] = useState(false);
    const [begun, setBegun] = useState(isNew);
    const draft = result.record;

    if (start && !begun && ['missing', 'offline'].includes(result.status)) {
        setBegun(true);
    }
    const editable = draft
        ? draft.ownerId === uid && (sending || UNSENT_STATES.includes(draft.state))
        : begun;

    return editable ? (
        <DraftEditor id={id} draft={draft} start={start} sending={sending} onSending={setSending} />
    ) : (
        <RecordGate title="Mail" result={result}>
            {mail => <ThreadPage mail={mail} />}
        </RecordGate>
    );
};

export default MailPage;
