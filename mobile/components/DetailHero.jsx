import { View } from 'react-native';
import { GUTTER, tint, useStyles } from '../src/theme';
import AppText from './AppText';
import InitialsBadge from './InitialsBadge';
import Row from './Row';

/** The top of a detail page. Its children are pills. */
const DetailHero = ({ name, subtitle, initialsOf = name, children }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.hero}>
            <View style={styles.band} />
            <View style={styles.ring}>
                <InitialsBadge name={initialsOf} size={72} />
            </View>
            <AppText
                kind="title"
                role="heading"
                aria-level={2}
                center
                selectable
                style={styles.name}
            >
                {name}
            </AppText>
            {Boolean(subtitle) && (
                <AppText tone="secondary" center>
                    {subtitle}
                </AppText>
            )}
            <Row wrap gap={6} style={styles.pills}>
                {children}
            </Row>
        </View>
    );
};

const stylesFor = palette => ({
    hero: { alignItems: 'center', gap: 4, paddingTop: 20, paddingHorizontal: GUTTER },
    band: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 60,
        backgroundColor: tint(palette.purple),
    },
    ring: { padding: 4, borderRadius: 40, backgroundColor: palette.page },
    name: { maxWidth: '100%' },
    pills: { justifyContent: 'center', maxWidth: '100%', marginTop: 4 },
});

export default DetailHero;
