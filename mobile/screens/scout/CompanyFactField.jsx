import { useWatch } from 'react-hook-form';
import { matchesQuery } from '@tackline/domain';
import { Chip, ChipRow, FormField } from '../../components';
import { useIcpChoices } from '../../src/api/targets';

const SHOWN_CHOICES = 8;

const FIELDS = {
    name: { label: 'Name', icon: 'business', kind: 'name' },
    industry: { label: 'Industry', icon: 'layers', kind: 'name' },
    employees: { label: 'Employees', icon: 'people', kind: 'count' },
    region: { label: 'Region', icon: 'earth', kind: 'name', placeholder: 'Hamburg, Germany' },
    description: { label: 'About', rows: 4, hint: 'An ICP’s keywords are sought here.' },
};

/** The input for one of a company's facts, with the spellings that the data already uses. */
const CompanyFactField = ({ form, name }) => {
    const { industries, regions } = useIcpChoices();
    const typed = useWatch({ control: form.control, name }).trim();
    const choices = ({ industry: industries, region: regions }[name] ?? [])
        .filter(choice => choice !== typed && (!typed || matchesQuery(choice, typed)))
        .slice(0, SHOWN_CHOICES);
    return (
        <>
            <FormField form={form} name={name} {...FIELDS[name]} />
            {choices.length > 0 && (
                <ChipRow>
                    {choices.map(choice => (
                        <Chip
                            key={choice}
                            text={choice}
                            onPress={() => form.setValue(name, choice, { shouldDirty: true })}
                        />
                    ))}
                </ChipRow>
            )}
        </>
    );
};

export default CompanyFactField;
