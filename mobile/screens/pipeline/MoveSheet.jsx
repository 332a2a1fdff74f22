import { STAGE_LABELS, STAGES } from '@tackline/domain';
import { OptionsSheet } from '../../components';
import { STAGE_LOOKS } from './stageLooks';

const MoveSheet = ({ deal, onPick, onClose }) => (
    <OptionsSheet
        title={`Move ${deal.name}`}
        options={STAGES.map(stage => ({
            ...STAGE_LOOKS[stage],
            label: STAGE_LABELS[stage],
            selected: stage === deal.stage,
            onPress: () => onPick(deal, stage),
        }))}
        onClose={onClose}
    />
);

export default MoveSheet;
