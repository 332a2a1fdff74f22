import { StyleSheet, View } from 'react-native';
import { SCORE_POINTS } from '@tackline/domain';
import { FormField, TagsField } from '../../components';
import { useIcpChoices } from '../../src/api/targets';

export const BLANK_ICP = {
    name: '',
    industries: [],
    employeeMin: '',
    employeeMax: '',
    regions: [],
    keywords: [],
};

const worth = part => `Worth ${SCORE_POINTS[part]} points`;

const IcpFields = ({ form }) => {
    const { industries, regions } = useIcpChoices();
    return (
        <>
            <FormField
                form={form}
                name="name"
                label="Profile name"
                icon="locate"
                placeholder="Mid-market logistics"
            />
            <FormField
                form={form}
                name="industries"
                as={TagsField}
                commaSeparated
                label="Industries"
                icon="layers"
                kind="name"
                suggestions={industries}
                placeholder="Add an industry"
                hint={worth('industry')}
            />
            <View style={styles.range}>
                <FormField
                    form={form}
                    name="employeeMin"
                    label="Employees from"
                    icon="people"
                    kind="count"
                    placeholder="Any"
                    hint={worth('employees')}
                    style={styles.end}
                />
                <FormField
                    form={form}
                    name="employeeMax"
                    label="Employees to"
                    icon="people"
                    kind="count"
                    placeholder="Any"
                    style={styles.end}
                />
            </View>
            <FormField
                form={form}
                name="regions"
                as={TagsField}
                commaSeparated
                label="Regions"
                icon="earth"
                kind="name"
                suggestions={regions}
                placeholder="Add a country, a state, EMEA…"
                hint={worth('region')}
            />
            <FormField
                form={form}
                name="keywords"
                as={TagsField}
                commaSeparated
                label="Keywords"
                icon="pricetag"
                placeholder="Add a keyword"
                autoCapitalize="none"
                hint={`Sought in names and descriptions. ${worth('keyword')}`}
            />
        </>
    );
};

const styles = StyleSheet.create({ range: { flexDirection: 'row', gap: 12 }, end: { flex: 1 } });

export default IcpFields;
