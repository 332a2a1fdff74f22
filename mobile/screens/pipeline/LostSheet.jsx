import { useState } from 'react';
import { MAX_LOST_REASON_LENGTH } from '@tackline/domain';
import { ActionButton, AppText, Chip, Sheet, TextField } from '../../components';
import ChipCloud from './ChipCloud';

const USUAL_REASONS = ['Price', 'Chose a competitor', 'No budget', 'Bad timing', 'No decision'];

/** Confirms that a deal is lost, and asks why. */
const LostSheet = ({ title, message, onAnswer }) => {
    const [reason, setReason] = useState('');
    return (
        <Sheet title={title} tall onClose={() => onAnswer(null)}>
            <AppText tone="secondary">{message}</AppText>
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
        </Sheet>
    );
};

export default LostSheet;
