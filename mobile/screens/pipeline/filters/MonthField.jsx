import { useState } from 'react';
import { View } from 'react-native';
import { addMonths, formatMonth } from '@tackline/domain';
import { AppText, Card, IconButton, Row, Tappable } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { TOUCH_SIZE, useStyles } from '../../../src/theme';

/** A month of any year as 'YYYY-MM', or null. Tapping the chosen month clears it. */
const MonthField = ({ label, value, onChange }) => {
    const styles = useStyles(stylesFor);
    const { today } = useSession();
    const [january, setJanuary] = useState(`${(value ?? today).slice(0, 4)}-01`);
    const months = Array.from({ length: 12 }, (unused, index) => addMonths(january, index));

    return (
        <View>
            <Row gap={0}>
                <AppText kind="small" bold grow>
                    {label}
                </AppText>
                <IconButton
                    icon="chevron-back"
                    size={18}
                    label="Earlier year"
                    onPress={() => setJanuary(addMonths(january, -12))}
                />
                <AppText bold>{january.slice(0, 4)}</AppText>
                <IconButton
                    icon="chevron-forward"
                    size={18}
                    label="Later year"
                    onPress={() => setJanuary(addMonths(january, 12))}
                />
            </Row>
            <Card flush style={styles.grid}>
                {months.map(month => (
                    <Tappable
                        key={month}
                        role="checkbox"
                        label={formatMonth(month)}
                        aria-checked={month === value}
                        style={[styles.month, month === value && styles.chosen]}
                        onPress={() => onChange(month === value ? null : month)}
                    >
                        <AppText
                            tone={month === value ? 'onFill' : 'text'}
                            bold={today.startsWith(month)}
                            maxFontSizeMultiplier={1.4}
                        >
                            {formatMonth(month).slice(0, 3)}
                        </AppText>
                    </Tappable>
                ))}
            </Card>
        </View>
    );
};

const stylesFor = palette => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
    month: {
        flexBasis: '16%',
        flexGrow: 1,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
    },
    chosen: { backgroundColor: palette.blue },
});

export default MonthField;
