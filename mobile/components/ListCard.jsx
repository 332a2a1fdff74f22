import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import CheckMark from './CheckMark';
import Glyph from './Glyph';
import IconTile from './IconTile';
import InitialsBadge from './InitialsBadge';
import Row from './Row';
import Tappable from './Tappable';

/**
 * A row of a list: initials or an `icon`, a title, a subtitle and `pills`. `trailing` stands inside
 * the pressable part; `accessory` is a control of its own beside it. With `checked` it is a
 * checkbox.
 */
const ListCard = ({
    title,
    subtitle,
    icon,
    tone,
    initialsOf = title,
    pills,
    trailing,
    accessory,
    stripe,
    checked,
    ...props
}) => {
    const Body = props.onPress ? Tappable : View;
    const edge = checked ? 'blue' : stripe;
    const tickable = checked !== undefined;
    return (
        <Card stripe={edge} style={[styles.card, !edge && styles.unclipped]}>
            <Body
                style={[styles.body, accessory && styles.beforeAccessory]}
                {...(tickable && { role: 'checkbox', 'aria-checked': checked })}
                {...props}
            >
                {icon ? <IconTile icon={icon} tone={tone} /> : <InitialsBadge name={initialsOf} />}
                <View style={styles.texts}>
                    <AppText kind="row" lines={2}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText kind="small" lines={2}>
                            {subtitle}
                        </AppText>
                    )}
                    {Boolean(pills) && (
                        <Row wrap gap={6} style={styles.pills}>
                            {pills}
                        </Row>
                    )}
                </View>
                {trailing}
                {tickable && <CheckMark checked={checked} />}
                {props.onPress && !accessory && !tickable && (
                    <Glyph name="chevron-forward" size={18} tone="muted" />
                )}
            </Body>
            {accessory && <View style={styles.accessory}>{accessory}</View>}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
    // Only a stripe reaches the corners, and a rounded clip costs every frame of a scroll.
    unclipped: { overflow: 'visible' },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
    beforeAccessory: { paddingRight: 4 },
    texts: { flex: 1, gap: 2 },
    pills: { marginTop: 4 },
    accessory: { paddingRight: 8 },
});

export default ListCard;
