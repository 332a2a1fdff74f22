import { View } from 'react-native';
import { formatDay, timeOf } from '@tackline/domain';
import { AppText } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { useStyles } from '../../src/theme';

const partOfDay = time => {
    if (time < '12:00') {
        return 'morning';
    }
    return time < '18:00' ? 'afternoon' : 'evening';
};

const GreetingCard = () => {
    const styles = useStyles(stylesFor);
    const { user, timeZone, today } = useSession();
    return (
        <View style={styles.card}>
            <AppText kind="label" tone="onFill">
                {formatDay(today)}
            </AppText>
            <AppText kind="figure" tone="onFill">
                Good {partOfDay(timeOf(Date.now(), timeZone))}, {user.name.split(' ')[0]}
            </AppText>
        </View>
    );
};

const stylesFor = palette => ({
    card: { gap: 4, padding: 18, borderRadius: 14, backgroundColor: palette.purple },
});

export default GreetingCard;
