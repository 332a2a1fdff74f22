import { useState } from 'react';
import { ownProfileSchema } from '@tackline/domain';
import { FormField, FormPage } from '../../components';
import { useTeamActions } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import FullNameField from '../auth/FullNameField';
import TimeZoneField from './TimeZoneField';

const ProfileScreen = ({ navigation }) => {
    const [user] = useState(useSession().user);
    const { name, timeZone, signature } = user;
    const { editProfile } = useTeamActions();
    const form = useSchemaForm(ownProfileSchema, { name, timeZone, signature });

    const save = async values => {
        await editProfile(user, values);
        navigation.goBack();
    };

    return (
        <FormPage title="Profile" form={form} onSubmit={save}>
            <FullNameField
                form={form}
                hint="Your team sees this, and your mail goes out under it."
            />
            <FormField
                form={form}
                name="timeZone"
                label="Time zone"
                as={TimeZoneField}
                hint="Decides when your day starts, and so what is due today."
            />
            <FormField
                form={form}
                name="signature"
                label="Signature"
                rows={4}
                hint="Added under every mail that you send."
            />
        </FormPage>
    );
};

export default ProfileScreen;
