import { useRef, useState } from 'react';
import { MAX_INSTRUCTION_TO_REWRITE, REWRITE_STYLES } from '@tackline/domain';
import { ActionButton, Chip, ChipCloud, Notice, Sheet, TextField } from '../../components';
import { useDraftActions } from '../../src/api/drafts';
import { useTask } from '../../src/hooks/useTask';

/** `typed` is a ref, so that the seller's own instruction is still there after a failure. */
const Instructions = ({ typed, onChoose }) => {
    const [own, setOwn] = useState(typed.current);
    const type = text => {
        typed.current = text;
        setOwn(text);
    };
    return (
        <>
            <ChipCloud>
                {Object.entries(REWRITE_STYLES).map(([label, instruction]) => (
                    <Chip
                        key={label}
                        icon="sparkles"
                        text={label}
                        onPress={() => onChoose(instruction)}
                    />
                ))}
            </ChipCloud>
            <TextField
                label="Or say how"
                placeholder="Mention that we met at the trade fair"
                rows={3}
                maxLength={MAX_INSTRUCTION_TO_REWRITE}
                value={own}
                onChange={type}
            />
            <ActionButton
                title="Rewrite"
                disabled={!own.trim()}
                needsConnection
                onPress={() => onChoose(own)}
            />
        </>
    );
};

/** Rewrites the form's message. Undo steps back through the texts that were replaced. */
const RewritePanel = ({ form }) => {
    const { rewriteDraft } = useDraftActions();
    const [asking, setAsking] = useState(false);
    const typed = useRef('');
    const [replaced, setReplaced] = useState([]);

    const [rewrite, busy] = useTask(async instruction => {
        setAsking(false);
        const { subject, body, contactId } = form.getValues();
        const result = await rewriteDraft({ subject, body, contactId, instruction });
        setReplaced([{ body: form.getValues('body'), model: result.model }, ...replaced]);
        form.setValue('body', result.body);
    });
    const undo = () => {
        form.setValue('body', replaced[0].body);
        setReplaced(replaced.slice(1));
    };

    return (
        <>
            {replaced.length > 0 && !busy && (
                <Notice
                    tone="purple"
                    icon="sparkles"
                    text={`Rewritten by ${replaced[0].model || 'the copilot'}. Check it before you send.`}
                    action={{ title: 'Undo', onPress: undo }}
                />
            )}
            <ActionButton
                look="soft"
                icon="sparkles"
                title="Rewrite with copilot"
                busy={busy}
                needsConnection
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Sheet title="Rewrite with copilot" tall onClose={() => setAsking(false)}>
                    <Instructions typed={typed} onChoose={rewrite} />
                </Sheet>
            )}
        </>
    );
};

export default RewritePanel;
