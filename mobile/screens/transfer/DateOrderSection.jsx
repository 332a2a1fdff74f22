import { formatDay } from '@tackline/domain';
import { AppText, Card, OptionRow, Section } from '../../components';

const ORDERS = { day_first: 'Day first', month_first: 'Month first' };

const DateOrderSection = ({ question: { column, example, readings }, value, onChange }) => (
    <Section title={`Which date is ${example}?`}>
        <AppText kind="small">The dates in “{column}” can be read both ways.</AppText>
        <Card flush stripe={value ? undefined : 'warning'}>
            {Object.entries(ORDERS).map(([order, hint]) => (
                <OptionRow
                    key={order}
                    label={formatDay(readings[order])}
                    hint={hint}
                    icon="calendar"
                    selected={order === value}
                    onPress={() => onChange(order)}
                />
            ))}
        </Card>
    </Section>
);

export default DateOrderSection;
