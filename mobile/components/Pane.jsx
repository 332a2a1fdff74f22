import { View } from 'react-native';
import { useStyles } from '../src/theme';
import PageFooter from './PageFooter';
import PageHeader from './PageHeader';

/** One half of a tablet's page. It takes a Page's title, actions and footer. */
const Pane = ({ footer, children, ...header }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.pane}>
            <View style={styles.top}>
                <PageHeader level={2} {...header} />
            </View>
            {children}
            <PageFooter>{footer}</PageFooter>
        </View>
    );
};

const stylesFor = palette => ({
    pane: { flex: 1 },
    top: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
});

export default Pane;
