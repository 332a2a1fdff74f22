import { useState } from 'react';
import { CURRENCIES, teamSettingsSchema } from '@tackline/domain';
import { ChoiceField, FormField, FormPage, RecordGate } from '../../components';
import { useTeam, useTeamActions } from '../../src/api/team';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import PostalAddressField from './PostalAddressField';
import TeamProfileFields from './TeamProfileFields';

const TITLE = 'Edit company';
const CURRENCY_OPTIONS = Object.fromEntries(CURRENCIES.map(code => [code, code]));

const CompanyForm = ({ team, onSaved }) => {
    const [opened] = useState(team);
    const { editTeam } = useTeamActions();
    const form = useSchemaForm(teamSettingsSchema, opened);

    return (
        <FormPage
            title={TITLE}
            form={form}
            onSubmit={values => editTeam(opened, values).then(onSaved)}
        >
            <TeamProfileFields form={form} />
            <PostalAddressField
                form={form}
                hint="Goes at the foot of outreach, as anti-spam law asks."
            />
            <FormField
                form={form}
                name="currency"
                label="Currency"
                icon="cash"
                as={ChoiceField}
                options={CURRENCY_OPTIONS}
                hint="For new deals. Existing deals keep theirs."
            />
        </FormPage>
    );
};

const CompanySettingsFormScreen = ({ navigation }) => (
    <RecordGate title={TITLE} result={useTeam()}>
        {team => <CompanyForm team={team} onSaved={navigation.goBack} />}
    </RecordGate>
);

export default CompanySettingsFormScreen;
