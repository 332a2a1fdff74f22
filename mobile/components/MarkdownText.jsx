import { memo, useMemo } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';
import { clipText } from '@tackline/domain';
import { useFeedback } from '../src/context/FeedbackContext';
import { useOpenLink } from '../src/hooks/useOpenLink';
import { tint, useStyles } from '../src/theme';

/** The text may come from a model or an upload, so drawing it must never reach the network. */
class LocalRenderer extends Renderer {
    constructor(styles, openLink) {
        super();
        this.styles = styles;
        this.openLink = openLink;
    }

    image(uri, alt) {
        return this.text(alt, this.styles.em);
    }

    linkImage(href, uri, alt) {
        return this.image(uri, alt);
    }

    link(children, href, style) {
        return /^https?:\/\//i.test(href) ? (
            <Text key={this.getKey()} role="link" style={style} onPress={() => this.openLink(href)}>
                {children}
            </Text>
        ) : (
            this.text(children, this.styles.text)
        );
    }

    list(ordered, items, listStyle, textStyle, start) {
        return (
            <View key={this.getKey()} style={listStyle}>
                {items.map((item, index) => (
                    <View key={index} style={this.styles.listRow}>
                        <Text style={this.styles.text}>{ordered ? `${start + index}.` : '•'}</Text>
                        {item}
                    </View>
                ))}
            </View>
        );
    }

    table(header, rows, tableStyle, rowStyle, cellStyle) {
        return (
            <ScrollView key={this.getKey()} horizontal tabIndex={0}>
                <View style={tableStyle}>
                    {[header, ...rows].map((cells, row) => (
                        <View key={row} style={[rowStyle, row === 0 && this.styles.tableHead]}>
                            {cells.map((cell, column) => (
                                <Text key={column} style={cellStyle}>
                                    {cell}
                                </Text>
                            ))}
                        </View>
                    ))}
                </View>
            </ScrollView>
        );
    }
}

/** Markdown in the app's type. An image shows as its description, and a link asks before it opens. */
const MarkdownText = ({ text }) => {
    const styles = useStyles(stylesFor);
    const { confirm } = useFeedback();
    const open = useOpenLink();
    // A renderer numbers its elements, so a fresh one keeps their keys as the text grows.
    const { value, renderer } = useMemo(() => {
        const openLink = async url =>
            (await confirm({
                title: 'Open this link?',
                message: clipText(url, 300),
                action: 'Open',
            })) && open(url);
        return { value: text, renderer: new LocalRenderer(styles, openLink) };
    }, [text, styles, confirm, open]);

    return <View style={styles.blocks}>{useMarkdown(value, { renderer, styles })}</View>;
};

const stylesFor = palette => {
    const body = { fontSize: 16, lineHeight: 22, color: palette.text };
    const heading = fontSize => ({
        ...body,
        fontSize,
        lineHeight: fontSize + 6,
        fontWeight: '700',
        marginVertical: 0,
        paddingTop: 4,
        paddingBottom: 0,
        borderBottomWidth: 0,
    });
    const shaded = { backgroundColor: tint(palette.outline) };
    return {
        blocks: { gap: 8 },
        text: body,
        em: { ...body, fontStyle: 'italic' },
        strong: body,
        strikethrough: body,
        link: { ...body, fontStyle: 'normal', textDecorationLine: 'underline' },
        paragraph: { paddingVertical: 0 },
        h1: heading(20),
        h2: heading(18),
        h3: heading(16),
        h4: heading(16),
        h5: heading(16),
        h6: heading(16),
        list: { gap: 4 },
        listRow: { flexDirection: 'row', gap: 8 },
        li: { ...body, gap: 4 },
        blockquote: {
            gap: 8,
            opacity: 1,
            paddingLeft: 10,
            borderLeftWidth: 3,
            borderLeftColor: palette.purple,
        },
        codespan: { ...body, ...shaded, fontStyle: 'normal', fontWeight: '400' },
        code: { ...shaded, padding: 10, borderRadius: 10 },
        codeText: { ...body, fontSize: 14 },
        hr: { borderBottomColor: palette.outline },
        table: { borderColor: palette.outline, borderRadius: 10, overflow: 'hidden' },
        tableRow: { borderTopWidth: 1, borderColor: palette.outline },
        tableHead: { ...shaded, borderTopWidth: 0 },
        tableCell: { width: 160, padding: 8 },
    };
};

export default memo(MarkdownText);
