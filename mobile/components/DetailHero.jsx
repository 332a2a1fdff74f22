import { View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { GUTTER, spread, tint, useStyles } from '../src/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import InitialsBadge from './InitialsBadge';
import Row from './Row';

const LONG_NAME = 40;

/** The top of a detail page, with initials or an `icon`. Its children are pills. */
const DetailHero = ({ name, subtitle, initialsOf = name, icon, tone, children }) => {
    const styles = useStyles(stylesFor);
    const center = useLayout().columns === 1;
    return (
        <View>
            <View style={[styles.band, !center && styles.lowBand]} />
            <View style={[styles.hero, !center && styles.beside]}>
                <View style={styles.ring}>
                    {icon ? (
                        <IconTile icon={icon} tone={tone} size={72} round />
                    ) : (
                        <InitialsBadge name={initialsOf} size={72} />
                    )}
                </View>
                <View style={[styles.texts, !center && styles.besideTexts]}>
                    <AppText
                        kind={name.length > LONG_NAME ? 'heading' : 'title'}
                        role="heading"
                        aria-level={2}
                        center={center}
                        selectable
                    >
                        {name}
                    </AppText>
                    <Row wrap gap={6} style={center && styles.centered}>
                        {Boolean(subtitle) && (
                            <AppText
                                tone="secondary"
                                center={center}
                                style={center ? styles.ownLine : styles.inLine}
                            >
                                {subtitle}
                            </AppText>
                        )}
                        {children}
                    </Row>
                </View>
            </View>
        </View>
    );
};

const stylesFor = palette => ({
    band: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 60,
        backgroundColor: tint(palette.purple),
    },
    lowBand: { height: 44 },
    hero: { ...spread, alignItems: 'center', gap: 4, paddingTop: 20, paddingHorizontal: GUTTER },
    beside: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    ring: { padding: 4, borderRadius: 40, backgroundColor: palette.page },
    texts: { alignSelf: 'stretch', gap: 4 },
    besideTexts: { flex: 1, paddingTop: 32 },
    centered: { justifyContent: 'center' },
    ownLine: { width: '100%' },
    inLine: { flexShrink: 1, marginRight: 4 },
});

export default DetailHero;
