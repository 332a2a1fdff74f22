import { useCallback, useState } from 'react';
import { isClosedStage, STAGE_LABELS } from '@tackline/domain';
import { useDealActions } from '../../src/api/deals';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import LostSheet from './LostSheet';
import MoveSheet from './MoveSheet';

/**
 * Every way to change a stage. The screen renders `sheets`.
 *
 * - `chooseStage(deal)` opens the Move sheet.
 * - `moveTo(deal, stage)` asks if that closes the deal, moves it, and offers Undo.
 * - `askToClose(deal, stage)` only asks. It gives what to save with the stage, or null for no.
 */
export const useMoves = () => {
    const { today } = useSession();
    const { moveDeal } = useDealActions();
    const { attempt, confirm, notify } = useFeedback();
    const [choosing, chooseStage] = useState(null);
    const [losing, setLosing] = useState(null);

    const askToClose = useCallback(
        async (deal, stage) => {
            const dateChange = deal.closeDate > today ? ' and sets its close date to today' : '';
            const question = {
                title: `Move to ${STAGE_LABELS[stage]}?`,
                message: `This closes “${deal.name}”${dateChange}.`,
            };
            if (stage === 'closed_lost') {
                return new Promise(onAnswer => setLosing({ ...question, onAnswer })).finally(() =>
                    setLosing(null),
                );
            }
            return (await confirm({ ...question, action: 'Confirm' })) ? {} : null;
        },
        [confirm, today],
    );

    const moveTo = useCallback(
        (deal, stage) =>
            attempt(async () => {
                if (stage === deal.stage) {
                    return;
                }
                const answer = isClosedStage(stage) ? await askToClose(deal, stage) : {};
                if (answer) {
                    const undo = await moveDeal(deal, stage, answer.lostReason);
                    notify(`Moved to ${STAGE_LABELS[stage]}`, {
                        action: { label: 'Undo', onPress: () => attempt(undo) },
                    });
                }
            }),
        [askToClose, attempt, moveDeal, notify],
    );

    const sheets = (
        <>
            {choosing && (
                <MoveSheet deal={choosing} onPick={moveTo} onClose={() => chooseStage(null)} />
            )}
            {losing && <LostSheet {...losing} />}
        </>
    );
    return { chooseStage, moveTo, askToClose, sheets };
};
