import { StyleSheet, View } from 'react-native';
import { FormField, TagsField } from '../../components';

export const BLANK_ICP = {
    name: '',
    industries: [],
    employeeMin: '',
    employeeMax: '',
    regions: [],
    keywords: [],
};

const IcpFields = ({ form }) => (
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
            label="Industries"
            icon="layers"
            kind="name"
            hint="Worth 40 points"
        />
        <View style={styles.range}>
            <FormField
                form={form}
                name="employeeMin"
                label="Employees from"
                icon="people"
                kind="count"
                hint="Worth 30 points"
                style={styles.end}
            />
            <FormField
                form={form}
                name="employeeMax"
                label="Employees to"
                icon="people"
                kind="count"
                style={styles.end}
            />
        </View>
        <FormField
            form={form}
            name="regions"
            as={TagsField}
            label="Regions"
            icon="earth"
            kind="name"
            hint="Countries or world regions. Worth 20 points"
        />
        <FormField
            form={form}
            name="keywords"
            as={TagsField}
            label="Keywords"
            icon="pricetag"
            hint="Sought in names and descriptions. Worth 10 points"
        />
    </>
);

const styles = StyleSheet.create({ range: { flexDirection: 'row', gap: 12 }, end: { flex: 1 } });

export default IcpFields;
