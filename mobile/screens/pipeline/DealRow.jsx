import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatDay, formatMoney, joinFacts, STAGE_LABELS } from '@tackline/domain';
import { IconButton, ListCard, Pill } from '../../components';
import { STAGE_LOOKS } from './stageLooks';

/** A deal in a list. With `onMove` it can be moved; without, it shows its stage. */
const DealRow = ({ deal, onMove }) => {
    const navigation = useNavigation();
    const move = onMove && (() => onMove(deal));
    return (
        <ListCard
            title={deal.name}
            initialsOf={deal.companyName}
            subtitle={joinFacts(deal.companyName, deal.closeDate && formatDay(deal.closeDate))}
            pills={
                <>
                    <Pill text={formatMoney(deal.amount, deal.currency)} />
                    {!move && deal.stage && (
                        <Pill text={STAGE_LABELS[deal.stage]} {...STAGE_LOOKS[deal.stage]} />
                    )}
                </>
            }
            accessory={
                move && (
                    <IconButton
                        icon="arrow-forward-circle"
                        tone="blue"
                        label={`Move ${deal.name}`}
                        onPress={move}
                    />
                )
            }
            onLongPress={move}
            onPress={() => navigation.navigate('Opportunity', { id: deal.id })}
        />
    );
};

export default memo(DealRow);
