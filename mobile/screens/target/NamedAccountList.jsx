import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
    ActionButton,
    IconButton,
    ListCard,
    OptionsSheet,
    Pill,
    RecordList,
    RecordPickerSheet,
    WaitingPill,
} from '../../components';
import { useNamedAccounts } from '../../src/api/targets';
import { useMemberNames } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import ScorePill from '../scout/ScorePill';
import { useNaming } from './useNaming';

const NamedAccountList = () => {
    const navigation = useNavigation();
    const { uid } = useSession();
    const list = useNamedAccounts();
    const nameOf = useMemberNames();
    const { name, unname } = useNaming();
    const [menu, setMenu] = useState(null);
    const [picking, setPicking] = useState(false);

    const add = {
        title: 'Add named account',
        icon: 'add',
        needsConnection: true,
        onPress: () =>
            setMenu({
                title: 'Add named account',
                options: [
                    {
                        label: 'Choose a company',
                        hint: 'One that Scout found or your team has',
                        icon: 'search',
                        onPress: () => setPicking(true),
                    },
                    {
                        label: 'Add company manually',
                        hint: 'By its name and domain',
                        icon: 'create',
                        onPress: () => navigation.navigate('AddCompany'),
                    },
                ],
            }),
    };

    const offerChanges = company =>
        setMenu({
            title: company.name,
            options: [
                {
                    label: 'Edit company',
                    icon: 'create',
                    onPress: () => navigation.navigate('CompanyForm', { id: company.id }),
                },
                {
                    label: 'Remove from named accounts',
                    hint: 'The company, its people and its deals stay',
                    icon: 'trash',
                    tone: 'error',
                    onPress: () => unname(company),
                },
            ],
        });

    const renderRow = company => (
        <ListCard
            title={company.name}
            subtitle={RECORD_KINDS.company.describe(company) || company.domain}
            pills={
                <>
                    <ScorePill score={company.matchScore} />
                    {company.ownerId !== uid && (
                        <Pill text={nameOf(company.ownerId)} icon="person" tone="indigo" />
                    )}
                    {company.waiting && <WaitingPill />}
                </>
            }
            accessory={
                company.ownerId === uid && (
                    <IconButton
                        icon="ellipsis-vertical"
                        size={18}
                        tone="secondary"
                        label={`Options for ${company.name}`}
                        onPress={() => offerChanges(company)}
                    />
                )
            }
            onPress={() => navigation.navigate('Company', { id: company.id })}
        />
    );

    return (
        <>
            <RecordList
                list={list}
                renderRow={renderRow}
                header={list.rows.length ? <ActionButton look="dashed" compact {...add} /> : null}
                empty={{
                    icon: 'star',
                    tone: 'warning',
                    title: 'No named accounts yet',
                    hint: 'Name the companies you must win. Scout lists them whatever they score.',
                    action: add,
                }}
            />
            {menu && <OptionsSheet {...menu} onClose={() => setMenu(null)} />}
            {picking && (
                <RecordPickerSheet
                    title="Choose a company"
                    types={['company']}
                    onPick={name}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
};

export default NamedAccountList;
