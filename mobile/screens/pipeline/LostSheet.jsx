import { useState } from 'react';
import { MAX_LOST_REASON_LENGTH } from '@tackline/domain';
import { ActionButton, AppText, Chip, ChipCloud, Sheet, TextField } from '../../components';

const USUAL_REASONS = ['Price', 'Chose a competitor', 'No budget', 'Bad timing', 'No decision'];

const Reason = ({ onAnswer }) => {
    const [reason, setReason] = useState('');
    return (
        <>
            <TextField
                label="Reason (optional)"
                icon="chatbox"
                value={reason}
                onChange={setReason}
                maxLength={MAX_LOST_REASON_LENGTH}
                enterKeyHint="done"
            />
            <ChipCloud>
                {USUAL_REASONS.map(usual => (
                    <Chip
                        key={usual}
                        text={usual}
                        selected={usual === reason}
                        onPress={() => setReason(usual === reason ? '' : usual)}
                    />
                ))}
            </ChipCloud>
            <ActionButton title="Confirm" onPress={() => onAnswer({ lostReason: reason.trim() })} />
            <ActionButton look="quiet" title="Cancel" onPress={() => onAnswer(null)} />
        </>
    );
};

/** Confirms that a deal is lost, and asks why. */
const LostSheet = ({ title, message, onAnswer }) => (
    <Sheet title={title} tall onClose={() => onAnswer(null)}>
        <AppText tone="secondary">{message}</AppText>
        <Reason onAnswer={onAnswer} />
    </Sheet>
);

export default LostSheet;
