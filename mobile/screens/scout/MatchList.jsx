import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { formatCount, isJobActive, MATCH_THRESHOLD } from '@tackline/domain';
import { Notice, RecordList } from '../../components';
import { useScoutList } from '../../src/api/scout';
import { usePersonas } from '../../src/api/targets';
import { useMemberNames } from '../../src/api/team';
import MatchOptionsSheet from './MatchOptionsSheet';
import MatchRow from './MatchRow';
import { useStatusMoves } from './useStatusMoves';

const NO_ICP = 'Set up an ICP in Target to see matches.';

const NONE_WITH_STATUS = {
    saved: {
        icon: 'bookmark',
        title: 'Nothing saved',
        hint: 'Swipe a row to the right to save it.',
    },
    hidden: {
        icon: 'eye-off',
        title: 'Nothing hidden',
        hint: 'Swipe a row to the left to hide it.',
    },
};
const NONE_OF_TYPE = {
    company: {
        icon: 'telescope',
        title: 'No matches',
        hint: `No company scores ${MATCH_THRESHOLD} or more. Try more industries or regions, or a wider size range.`,
    },
    opportunity: {
        icon: 'bulb',
        title: 'No opportunities yet',
        hint: 'Deals at matching companies show here, and Scout suggests one after funding, hiring or a change of tech.',
    },
    contact: {
        icon: 'people',
        title: 'No people yet',
        hint: 'People at matching companies show here. Open a company to add one.',
    },
};

/** Scout's matches of one `type`, or why there are none. `job` is the seller's matching job. */
const MatchList = ({ type, filters, icps, noIcps, job, onClearFilters }) => {
    const navigation = useNavigation();
    const [optionsFor, setOptionsFor] = useState(null);
    const personas = usePersonas().rows;
    const nameOf = useMemberNames();
    const movesOf = useStatusMoves(type);
    const list = useScoutList(type, filters);
    const lacksIcp = noIcps && !filters.status;
    const openTarget = { title: 'Open Target', onPress: () => navigation.navigate('Target') };

    const renderRow = useCallback(
        record => (
            <MatchRow
                type={type}
                record={record}
                icpName={icps.find(icp => icp.id === record.matchedIcpId)?.name}
                personaTitle={personas.find(persona => persona.id === record.personaId)?.title}
                ownerName={nameOf(record.ownerId)}
                movesOf={movesOf}
                onOptions={setOptionsFor}
            />
        ),
        [type, icps, personas, nameOf, movesOf],
    );

    const emptyState = () => {
        if (lacksIcp) {
            return { icon: 'locate', title: 'No matches yet', hint: NO_ICP, action: openTarget };
        }
        if (isJobActive(job) && !filters.status) {
            return { icon: 'telescope', title: 'Scouting', hint: 'The best matches arrive first.' };
        }
        return {
            ...(NONE_WITH_STATUS[filters.status] ?? NONE_OF_TYPE[type]),
            action:
                filters.status || filters.icpId
                    ? { title: 'Clear filters', look: 'soft', onPress: onClearFilters }
                    : openTarget,
        };
    };

    const header = () => {
        const { found, cap } = job?.result ?? {};
        if (lacksIcp && list.rows.length) {
            return <Notice text={NO_ICP} action={openTarget} />;
        }
        return found > cap && type === 'company' && !filters.status ? (
            <Notice
                text={`${formatCount(found)} companies match, and Scout takes the best ${formatCount(cap)}. Narrow an ICP to reach the others.`}
            />
        ) : null;
    };

    return (
        <>
            <RecordList
                key={[type, filters.status, filters.icpId].join()}
                grid
                list={list}
                renderRow={renderRow}
                header={header()}
                empty={emptyState()}
            />
            {optionsFor && (
                <MatchOptionsSheet
                    type={type}
                    record={optionsFor}
                    moves={movesOf(optionsFor)}
                    ownerName={nameOf(optionsFor.ownerId)}
                    onClose={() => setOptionsFor(null)}
                />
            )}
        </>
    );
};

export default MatchList;
