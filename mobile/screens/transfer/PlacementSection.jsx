import { countOf, FALLBACK_COMPANY_NAME, MAX_NAME_LENGTH } from '@tackline/domain';
import { AppText, Section, TextField } from '../../components';
import LabelList from './LabelList';
import SwitchRow from './SwitchRow';

/** Where the records go: under which company, to which owner, and whether as named accounts. */
const PlacementSection = ({ preview, placement, onChange }) => {
    const { kind, owners, members, withoutCompany, hasUnknownCompanies } = preview;
    return (
        <Section title="Where they go">
            <AppText kind="small">
                New records are yours. Those that you have already are updated, and a blank cell
                erases nothing. A teammate’s are never changed.
            </AppText>
            {(withoutCompany > 0 || hasUnknownCompanies) && (
                <TextField
                    label="Company for rows without one"
                    icon="business"
                    kind="name"
                    maxLength={MAX_NAME_LENGTH}
                    placeholder={FALLBACK_COMPANY_NAME}
                    hint={
                        withoutCompany
                            ? `${countOf(withoutCompany, 'row')} will go under it.`
                            : undefined
                    }
                    value={placement.fallbackCompany}
                    onChange={fallbackCompany => onChange({ fallbackCompany })}
                />
            )}
            {kind === 'companies' && (
                <SwitchRow
                    label="Mark as named accounts"
                    hint="They always show in Scout, whatever their score."
                    value={placement.named}
                    onChange={named => onChange({ named })}
                />
            )}
            {owners.length > 0 && members.length > 1 && (
                <>
                    <SwitchRow
                        label="Give rows to teammates"
                        hint="By the owner that the file names."
                        value={placement.assigning}
                        onChange={assigning => onChange({ assigning })}
                    />
                    {placement.assigning && (
                        <LabelList
                            labels={owners}
                            options={Object.fromEntries(members.map(({ id, name }) => [id, name]))}
                            choiceFor={({ key, uid }) => placement.owners[key] ?? uid}
                            onChange={(key, uid) =>
                                onChange({ owners: { ...placement.owners, [key]: uid } })
                            }
                        />
                    )}
                </>
            )}
        </Section>
    );
};

export default PlacementSection;
