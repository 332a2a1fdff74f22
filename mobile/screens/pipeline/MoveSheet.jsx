import { isClosedStage, STAGE_LABELS, STAGES } from '@tackline/domain';
import { OptionsSheet } from '../../components';
import { useDealActions } from '../../src/api/deals';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { STAGE_LOOKS } from './stageLooks';

const MoveSheet = ({ deal, onClose }) => {
    const { today } = useSession();
    const { moveDeal } = useDealActions();
    const { attempt, confirm, notify } = useFeedback();

    const confirmClosing = label =>
        confirm({
            title: `Move to ${label}?`,
            message: `This closes “${deal.name}”${deal.closeDate > today ? ' and sets its close date to today' : ''}.`,
            action: 'Confirm',
        });

    const move = async stage => {
        const label = STAGE_LABELS[stage];
        if (stage !== deal.stage && (!isClosedStage(stage) || (await confirmClosing(label)))) {
            await moveDeal(deal, stage);
            notify(`Moved to ${label}`);
        }
    };

    return (
        <OptionsSheet
            title={`Move ${deal.name}`}
            options={STAGES.map(stage => ({
                ...STAGE_LOOKS[stage],
                label: STAGE_LABELS[stage],
                selected: stage === deal.stage,
                onPress: () => attempt(() => move(stage)),
            }))}
            onClose={onClose}
        />
    );
};

export default MoveSheet;
