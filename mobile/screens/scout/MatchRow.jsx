import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSuggestedDeal } from '@tackline/domain';
import { IconButton, Pill } from '../../components';
import { RECORD_KINDS, SIGNAL_LOOKS } from '../../src/utils/recordKinds';
import ScoreBadge from './ScoreBadge';
import StatusPills from './StatusPills';
import SwipeCard from './SwipeCard';

/** A company, opportunity or person in Scout. `movesOf` comes from useStatusMoves. */
const MatchRow = ({ type, record, icpName, personaTitle, ownerName, movesOf, onOptions }) => {
    const navigation = useNavigation();
    const { route, describe } = RECORD_KINDS[type];
    const { save, hide, unhide } = movesOf(record);
    const suggested = isSuggestedDeal(record);

    return (
        <SwipeCard
            title={record.name}
            subtitle={suggested ? record.signal.title : describe(record)}
            initialsOf={type === 'opportunity' ? record.companyName : record.name}
            {...(suggested && SIGNAL_LOOKS[record.signal.kind])}
            pills={
                <>
                    {Boolean(icpName) && <Pill text={icpName} tone="purple" />}
                    {Boolean(personaTitle) && <Pill text={personaTitle} icon="id-card" />}
                    {suggested && <Pill text="Suggested" icon="bulb" tone="warning" />}
                    <StatusPills record={record} ownerName={ownerName} />
                </>
            }
            accessory={
                <View style={styles.side}>
                    <ScoreBadge score={record.matchScore} />
                    <IconButton
                        icon="ellipsis-horizontal"
                        size={18}
                        tone="secondary"
                        label={`Options for ${record.name}`}
                        onPress={() => onOptions(record)}
                    />
                </View>
            }
            right={save}
            left={hide || unhide}
            onPress={() => navigation.navigate(route, { id: record.id })}
        />
    );
};

const styles = StyleSheet.create({
    side: { alignItems: 'center', paddingTop: 14, paddingLeft: 4, paddingRight: 6 },
});

export default memo(MatchRow);
