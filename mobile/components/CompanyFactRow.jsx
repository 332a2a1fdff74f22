import { useNavigation } from '@react-navigation/native';
import FactRow from './FactRow';

/** Names the company that a record belongs to, and opens it. */
const CompanyFactRow = ({ record }) => {
    const navigation = useNavigation();
    return (
        <FactRow
            icon="business"
            label="Company"
            value={record.companyName}
            onPress={() => navigation.navigate('Company', { id: record.companyId })}
        />
    );
};

export default CompanyFactRow;
